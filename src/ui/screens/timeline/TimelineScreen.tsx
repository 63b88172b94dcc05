import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { buildTimeline, TIMELINE_DAYS } from '../../../domain/buildTimeline';
import type { SleepSession } from '../../../domain/session';
import { useAppState } from '../../AppContext';
import { Button } from '../../components/Button';
import { ParentLegend } from '../../components/ParentLegend';
import { StatusMessage } from '../../components/StatusMessage';
import { useHasLongName } from '../../hooks/useHasLongName';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../routes';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { DayList } from './DayList';
import { LaneRow } from './LaneRow';

export function TimelineScreen({ navigation }: ScreenProps<'Timeline'>): ReactElement {
  const palette = useTheme();
  const { bottomPadding, isNarrow, isSingleColumn } = useLayout();
  const hasLongName = useHasLongName();
  const sessions = useAppState((state) => state.sessions);
  const nowMs = useAppState((state) => state.nowMs);
  const days = useMemo(() => buildTimeline(sessions, nowMs), [sessions, nowMs]);
  const isEmpty = days.every(({ lanes }) => lanes.A.length + lanes.B.length === 0);

  const editSession = useCallback(
    (session: SleepSession) => navigation.navigate('SessionEdit', { sessionId: session.id }),
    [navigation],
  );

  return (
    <View style={styles.screen}>
      {isEmpty ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <StatusMessage
            title="No sleep logged yet."
            paragraphs={[`Sleep from the last ${TIMELINE_DAYS} days shows here.`]}
          />
        </ScrollView>
      ) : (
        <>
          <LaneRow
            style={styles.legend}
            renderLane={(parent) => (
              <ParentLegend
                parent={parent}
                variant={isSingleColumn || hasLongName ? 'label' : 'button'}
                numberOfLines={isNarrow ? 1 : 2}
              />
            )}
          />
          <DayList days={days} onEditSession={editSession} />
        </>
      )}
      <View
        style={[
          styles.footer,
          { paddingBottom: bottomPadding, borderColor: isEmpty ? 'transparent' : palette.border },
        ]}
      >
        <Button
          label="Add a sleep"
          icon={Plus}
          onPress={() => navigation.navigate('SessionEdit', {})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  empty: { flexGrow: 1 },
  legend: { paddingBottom: 10, paddingTop: 2 },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap },
});
