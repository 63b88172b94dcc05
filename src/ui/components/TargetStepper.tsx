import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatSpokenDuration, formatTarget } from '../../domain/formatDuration';
import { MAX_TARGET_MINUTES, MIN_TARGET_MINUTES, TARGET_STEP_MINUTES } from '../../domain/settings';
import { announceMessage } from '../announceMessage';
import { MIN_BUTTON_HEIGHT, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Section } from './Section';
import { SpokenGroup } from './SpokenGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TargetStepperProps {
  targetMinutes: number;
  onChange(targetMinutes: number): void;
}

export function TargetStepper({ targetMinutes, onChange }: TargetStepperProps): ReactElement {
  const palette = useTheme();
  const spokenTarget = formatSpokenDuration(targetMinutes);
  const announcedTargetRef = useRef(spokenTarget);

  useEffect(() => {
    if (spokenTarget === announcedTargetRef.current) return;
    announcedTargetRef.current = spokenTarget;
    announceMessage(spokenTarget);
  }, [spokenTarget]);

  function renderStepButton(label: string, glyph: LucideIcon, stepMinutes: number): ReactElement {
    const nextMinutes = targetMinutes + stepMinutes;
    return (
      <Touchable
        aria-label={label}
        disabled={nextMinutes < MIN_TARGET_MINUTES || nextMinutes > MAX_TARGET_MINUTES}
        onPress={() => onChange(nextMinutes)}
        style={[styles.button, { backgroundColor: palette.surfaceRaised }]}
      >
        <Icon glyph={glyph} color={palette.text} />
      </Touchable>
    );
  }

  return (
    <Section label="Daily sleep target, each">
      <Card style={styles.stepper}>
        {renderStepButton('Decrease target', Minus, -TARGET_STEP_MINUTES)}
        <SpokenGroup label={`Target ${spokenTarget}`} style={styles.value}>
          <Text variant="title" isCentered>
            {formatTarget(targetMinutes)}
          </Text>
        </SpokenGroup>
        {renderStepButton('Increase target', Plus, TARGET_STEP_MINUTES)}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.small,
  },
  button: { width: MIN_BUTTON_HEIGHT, alignItems: 'center' },
  value: { flex: 1 },
});
