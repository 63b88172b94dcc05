import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppState } from '../AppContext';

const ICON_SIZE = 22;
const MAX_ICON_SCALE = 1.4;

interface IconProps {
  glyph: LucideIcon;
  color: string;
  isFilled?: boolean;
}

/** A decorative icon beside text. It grows with the system's text size, and is slow to render. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color,
  isFilled = false,
}: IconProps): ReactElement {
  const scale = useAppState((state) => Math.min(state.fontScale, MAX_ICON_SCALE));
  return (
    <Glyph
      size={ICON_SIZE * scale}
      color={color}
      fill={isFilled ? color : 'none'}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
