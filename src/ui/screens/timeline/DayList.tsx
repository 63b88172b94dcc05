import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { TIMELINE_DAYS, type TimelineDay } from '../../../domain/buildTimeline';
import { RETENTION_DAYS } from '../../../domain/purgeSessions';
import type { SleepSession } from '../../../domain/session';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { DayHeader } from './DayHeader';
import { DayLanes } from './DayLanes';
import { layoutRows, type TimelineRow } from './layoutRows';
import { useTimelineMetrics } from './useTimelineMetrics';

// In screen heights: the visible one, and two on each side.
const RENDER_WINDOW_SIZE = 5;

interface DayListProps {
  days: TimelineDay[];
  onEditSession(session: SleepSession): void;
}

/** Mounts only the days near the viewport. The row heights are exact, so scrolling never jumps. */
export function DayList({ days, onEditSession }: DayListProps): ReactElement {
  const { safeHeight } = useLayout();
  const rows = layoutRows(days, useTimelineMetrics());

  function renderRow({
    kind,
    timelineDay,
    isToday,
    height,
    paddingTop,
  }: TimelineRow): ReactElement {
    return (
      <View style={{ height, paddingTop }}>
        {kind === 'header' ? (
          <DayHeader
            dailyTotal={{ day: timelineDay.day, totalMin: timelineDay.totalMin }}
            isToday={isToday}
          />
        ) : (
          <DayLanes timelineDay={timelineDay} isToday={isToday} onEditSession={onEditSession} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ kind, timelineDay }) => `${kind}:${timelineDay.day.startMs}`}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={(_rows, index) => ({
        index,
        offset: rows[index]!.offset,
        length: rows[index]!.height,
      })}
      stickyHeaderIndices={rows.flatMap(({ kind }, index) => (kind === 'header' ? index : []))}
      initialNumToRender={rows.filter(({ offset }) => offset < safeHeight).length}
      maxToRenderPerBatch={2}
      windowSize={RENDER_WINDOW_SIZE}
      ListFooterComponent={
        <Text variant="caption" isMuted isCentered style={styles.retentionNote}>
          {`Sleep older than ${TIMELINE_DAYS} days is hidden here, and kept for ${RETENTION_DAYS} days.`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ retentionNote: { padding: 24 } });
