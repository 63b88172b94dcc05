import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { calculateDailyTotals, getDayStartMs, type DailyTotal } from '../../../domain/calendarDays';
import { formatHoursMinutes } from '../../../domain/formatDuration';
import { PARENTS } from '../../../domain/session';
import { useAppState } from '../../AppContext';
import { ParentName } from '../../components/ParentName';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useParentNames } from '../../hooks/useParentNames';
import { formatSpokenDailyTotal } from '../../messages/sessionMessages';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { TotalsCard } from './TotalsCard';

const DAY_COUNT = 7;
const PLOT_HEIGHT = 124;
const PLOT_PADDING = 8;
const AXIS_LABEL_HEIGHT = 17;

export function DailyChart(): ReactElement {
  const palette = useTheme();
  const formatter = useFormatter();
  const names = useParentNames();
  const { isNarrow, fontScale } = useLayout();
  const sessions = useAppState((state) => state.sessions);
  const nowMs = useAppState((state) => state.nowMs);
  const targetMinutes = useAppState((state) => state.settings.targetMinutes);
  const [selectedStartMs, setSelectedStartMs] = useState<number>();

  const days = calculateDailyTotals(sessions, getDayStartMs(nowMs, 1 - DAY_COUNT), nowMs);
  const today = days.at(-1);
  const selectedDay = days.find(({ day }) => day.startMs === selectedStartMs) ?? today;
  const totalsMin = days.flatMap(({ totalMin }) => [totalMin.A, totalMin.B]);
  const pointsPerMinute = PLOT_HEIGHT / Math.max(targetMinutes, ...totalsMin);

  function getAxisLabel(dailyTotal: DailyTotal): string {
    const { startMs } = dailyTotal.day;
    if (isNarrow) return String(new Date(startMs).getDate());
    return dailyTotal === today ? 'Today' : formatter.formatWeekday(startMs);
  }

  return (
    <TotalsCard title="Sleep per day" note={`- - target ${formatHoursMinutes(targetMinutes)}`}>
      {selectedDay && (
        <View aria-hidden style={[styles.wrappingRow, styles.readout]}>
          <Text variant="bodyStrong" style={styles.readoutDate}>
            {selectedDay === today ? 'Today so far' : formatter.formatDate(selectedDay.day.startMs)}
          </Text>
          <View style={styles.wrappingRow}>
            {PARENTS.map((parent) => (
              <Text key={parent} variant="bodyStrong">
                <ParentName parent={parent} variant="body" />{' '}
                {formatHoursMinutes(selectedDay.totalMin[parent])}
              </Text>
            ))}
          </View>
        </View>
      )}
      <View style={styles.plot}>
        {days.map((dailyTotal) => (
          <View key={dailyTotal.day.startMs} style={styles.column}>
            <Touchable
              aria-label={formatSpokenDailyTotal(dailyTotal, names, formatter)}
              onPress={() => setSelectedStartMs(dailyTotal.day.startMs)}
              style={[
                styles.day,
                { paddingBottom: 10 + AXIS_LABEL_HEIGHT * fontScale },
                dailyTotal === selectedDay && { backgroundColor: palette.surfaceRaised },
              ]}
            >
              <View style={styles.bars}>
                {PARENTS.map((parent) => (
                  <View
                    key={parent}
                    style={[
                      styles.bar,
                      {
                        height: dailyTotal.totalMin[parent] * pointsPerMinute,
                        backgroundColor: palette.parents[parent].accent,
                      },
                    ]}
                  />
                ))}
              </View>
            </Touchable>
            <View aria-hidden style={styles.axisLabel}>
              <Text
                variant="minimum"
                isMuted={dailyTotal !== selectedDay}
                isCentered
                numberOfLines={1}
              >
                {getAxisLabel(dailyTotal)}
              </Text>
            </View>
          </View>
        ))}
        <View
          style={[
            styles.targetLine,
            { top: PLOT_PADDING + PLOT_HEIGHT - targetMinutes * pointsPerMinute - 1 },
          ]}
        >
          <Svg aria-hidden width="100%" height={2}>
            <Line x1={0} y1={1} x2="100%" y2={1} stroke={palette.textMuted} strokeDasharray="4 4" />
          </Svg>
        </View>
      </View>
    </TotalsCard>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.gap },
  readout: { paddingVertical: 6 },
  readoutDate: { flexGrow: 1 },
  plot: { flexDirection: 'row', marginHorizontal: -SPACING.small, marginBottom: -4 },
  column: { flex: 1 },
  day: { borderRadius: RADII.bar, paddingTop: PLOT_PADDING },
  axisLabel: { position: 'absolute', left: 0, right: 0, bottom: 6, pointerEvents: 'none' },
  bars: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { width: 13, minHeight: 2, borderRadius: 4 },
  targetLine: {
    position: 'absolute',
    left: SPACING.small,
    right: SPACING.small,
    pointerEvents: 'none',
  },
});
