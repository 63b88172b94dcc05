import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';

import { buildTimeline } from '../../../domain/buildTimeline';
import { RETENTION_DAYS } from '../../../domain/purgeSessions';
import type { SleepSession } from '../../../domain/session';
import { useAppState } from '../../AppContext';
import { Button } from '../../components/Button';
import { ParentLegend } from '../../components/ParentLegend';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useHasLongName } from '../../hooks/useHasLongName';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../routes';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { DayHeader } from './DayHeader';
import { DayLanes } from './DayLanes';
import { LaneRow } from './LaneRow';

// Two days always fill the screen. SectionList counts a header, an item and a footer for each.
const INITIAL_CELL_COUNT = 6;

export function TimelineScreen({ navigation }: ScreenProps<'Timeline'>): ReactElement {
  const palette = useTheme();
  const { bottomPadding, isNarrow, isSingleColumn } = useLayout();
  const hasLongName = useHasLongName();
  const sessions = useAppState((state) => state.sessions);
  const nowMs = useAppState((state) => state.nowMs);
  const sections = useMemo(
    () =>
      buildTimeline(sessions, nowMs).map((timelineDay, index) => ({
        key: String(timelineDay.day.startMs),
        timelineDay,
        isToday: index === 0,
        data: [timelineDay],
      })),
    [sessions, nowMs],
  );
  const isEmpty = sections.every(
    ({ timelineDay: { lanes } }) => lanes.A.length + lanes.B.length === 0,
  );

  function editSession(session: SleepSession): void {
    navigation.navigate('SessionEdit', { sessionId: session.id });
  }

  return (
    <View style={styles.screen}>
      {isEmpty ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <StatusMessage
            title="No sleep logged yet."
            paragraphs={['Sleep from the last 7 days shows here.']}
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
          <SectionList
            sections={sections}
            initialNumToRender={INITIAL_CELL_COUNT}
            maxToRenderPerBatch={INITIAL_CELL_COUNT / 2}
            stickySectionHeadersEnabled
            renderSectionHeader={({ section }) => (
              <DayHeader dailyTotal={section.timelineDay} isToday={section.isToday} />
            )}
            renderItem={({ item, section }) => (
              <DayLanes timelineDay={item} isToday={section.isToday} onEditSession={editSession} />
            )}
            ListFooterComponent={
              <Text variant="caption" isMuted isCentered style={styles.retentionNote}>
                {`Sleep older than 7 days is hidden here, and kept for ${RETENTION_DAYS} days.`}
              </Text>
            }
          />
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
  retentionNote: { padding: 24 },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap },
});
