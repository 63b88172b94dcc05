import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppState } from '../AppContext';
import { SPACING } from '../theme/metrics';
import { MAX_FONT_SCALE } from '../theme/typography';

// Widths are in points at the default text size.
const MIN_REGULAR_WIDTH = 345;
const MIN_TWO_COLUMN_WIDTH = 300;
const MIN_REGULAR_HEIGHT = 740;

interface Layout {
  width: number;
  /** The window height between the system bars. */
  safeHeight: number;
  /** The space to leave below the last control, clear of the home indicator. */
  bottomPadding: number;
  /** The multiplier that body text has. */
  fontScale: number;
  /** True when columns need a smaller text size. */
  isNarrow: boolean;
  /** True when the text is too large for controls to stand side by side. */
  isSingleColumn: boolean;
  isShortScreen: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = useAppState((state) => Math.min(state.fontScale, MAX_FONT_SCALE));
  const safeHeight = height - insets.top - insets.bottom;
  return {
    width,
    safeHeight,
    bottomPadding: Math.max(insets.bottom + 2, SPACING.gap),
    fontScale,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isSingleColumn: width / fontScale < MIN_TWO_COLUMN_WIDTH,
    isShortScreen: safeHeight < MIN_REGULAR_HEIGHT,
  };
}
