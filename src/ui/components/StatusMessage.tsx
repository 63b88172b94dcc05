import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { CrescentMark } from './CrescentMark';
import { Text } from './Text';

interface StatusMessageProps {
  title: string;
  paragraphs: string[];
  /** Defaults to the app's mark. */
  icon?: LucideIcon;
}

/** The centred content of an empty, finished or failed state. */
export function StatusMessage({
  title,
  paragraphs,
  icon: Glyph,
}: StatusMessageProps): ReactElement {
  const palette = useTheme();
  const { isNarrow } = useLayout();
  return (
    <View style={styles.message}>
      {Glyph ? (
        <Glyph size={68} strokeWidth={1.6} color={palette.accent} />
      ) : (
        <CrescentMark size={76} />
      )}
      <Text
        role="heading"
        variant="heading"
        isCentered
        style={[styles.title, !isNarrow && styles.paddedTitle]}
      >
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} isMuted isCentered style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.screen,
  },
  title: { marginTop: 4, maxWidth: '100%' },
  paddedTitle: { paddingHorizontal: 30 },
  paragraph: { maxWidth: '100%' },
});
