import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BORDER_WIDTH, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const LABEL = 'Still asleep? Tap to fix';

export function StillAsleepBanner({ onPress }: { onPress(): void }): ReactElement {
  const { danger, dangerTint } = useTheme();
  return (
    <Touchable
      aria-label={LABEL}
      guardsDoubleTap
      onPress={onPress}
      style={[styles.banner, { borderColor: danger, backgroundColor: dangerTint }]}
    >
      <Icon glyph={CircleAlert} color={danger} />
      <Text variant="bodyStrong" color={danger} style={styles.label}>
        {LABEL}
      </Text>
      <Icon glyph={ChevronRight} color={danger} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
  },
  label: { flex: 1 },
});
