import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

/** The paths of the app icon. */
export function CrescentMark({ size }: { size: number }): ReactElement {
  const { parents } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="212 206 608 608">
      <Path d="M482 222A290 290 0 1 0 789 579A233 233 0 0 1 482 222Z" fill={parents.A.accent} />
      <Path d="M664 228A153 153 0 1 0 815 418A122 122 0 0 1 664 228Z" fill={parents.B.accent} />
    </Svg>
  );
}
