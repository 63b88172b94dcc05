import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SleepSession } from '../../../domain/session';
import { useAppState } from '../../AppContext';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { MIN_BUTTON_HEIGHT, SPACING } from '../../theme/metrics';
import { NoticeBar } from './NoticeBar';

interface NowHeaderProps {
  onEditSession(session: SleepSession): void;
}

/** The title, or the notice in its place. The height is fixed, so a notice moves no button. */
export function NowHeader({ onEditSession }: NowHeaderProps): ReactElement {
  const notice = useAppState((state) => state.notice);
  const nowMs = useAppState((state) => state.nowMs);
  const isFocused = useIsFocused();
  const formatter = useFormatter();
  const { fontScale } = useLayout();

  return (
    <View style={[styles.header, { height: MIN_BUTTON_HEIGHT * Math.max(1, fontScale) }]}>
      {notice && isFocused ? (
        <NoticeBar key={notice.expiresAtMs} notice={notice} onEditSession={onEditSession} />
      ) : (
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            Now
          </Text>
          <Text isMuted style={styles.date}>
            {formatter.formatDate(nowMs)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SPACING.screen },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    paddingHorizontal: 6,
  },
  title: { flexShrink: 0 },
  date: { textAlign: 'right' },
});
