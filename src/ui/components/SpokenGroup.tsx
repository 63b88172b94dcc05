import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A screen reader says `label` in place of the children. */
export function SpokenGroup({ label, ...props }: ViewProps & { label: string }): ReactElement {
  return <View accessible role="group" aria-label={label} {...props} />;
}
