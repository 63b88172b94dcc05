import type { ReactElement } from 'react';

import type { Parent } from '../../domain/session';
import { useParentNames } from '../hooks/useParentNames';
import type { TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

interface ParentNameProps {
  parent: Parent;
  variant: TextVariant;
  numberOfLines?: number;
}

/** The parent's name in their colour. It can be nested in Text. */
export function ParentName({ parent, ...textProps }: ParentNameProps): ReactElement {
  return (
    <Text color={useTheme().parents[parent].accent} {...textProps}>
      {useParentNames()[parent]}
    </Text>
  );
}
