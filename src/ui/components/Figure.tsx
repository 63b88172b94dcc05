import type { ReactElement } from 'react';

import { preventLineBreaks } from '../preventLineBreaks';
import type { TextVariant } from '../theme/typography';
import { Text } from './Text';

const DAY_PERIOD_PATTERN = /\s[AP]M$/;

interface FigureProps {
  /** A duration or a clock time. */
  value: string;
  variant?: TextVariant;
}

/** A large number that never wraps. "AM" and "PM" are set smaller. */
export function Figure({ value, variant = 'display' }: FigureProps): ReactElement {
  const text = preventLineBreaks(value);
  const dayPeriod = DAY_PERIOD_PATTERN.exec(text)?.[0];
  return (
    <Text variant={variant}>
      {text.replace(DAY_PERIOD_PATTERN, '')}
      {dayPeriod && (
        <Text variant="bodyStrong" style={{ letterSpacing: 0 }}>
          {dayPeriod}
        </Text>
      )}
    </Text>
  );
}
