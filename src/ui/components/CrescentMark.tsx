import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

export function CrescentMark({ size }: { size: number }): ReactElement {
  const { parents } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 106 106">
      <Path d="M46 2A51 51 0 1 0 100.5 64.5A41.7 41.7 0 0 1 46 2Z" fill={parents.A.accent} />
      <Path d="M78 3A26.5 26.5 0 1 0 105 36.5A21.7 21.7 0 0 1 78 3Z" fill={parents.B.accent} />
    </Svg>
  );
}
