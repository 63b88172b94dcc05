import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface ErrorMessageProps {
  message: string;
  detail?: string;
}

export function ErrorMessage({ message, detail }: ErrorMessageProps): ReactElement {
  const palette = useTheme();
  useAnnouncement(detail ? `${message}. ${detail}` : message);
  return (
    <View accessible role="alert" style={[styles.box, { backgroundColor: palette.dangerTint }]}>
      <Icon glyph={CircleAlert} color={palette.danger} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={palette.danger}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={palette.danger}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADII.control,
    padding: SPACING.screen,
  },
  text: { flex: 1, gap: 2 },
});
