import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PARENTS, type Parent } from '../../../domain/session';
import { SPACING } from '../../theme/metrics';
import { LANE_GAP, useTimelineMetrics } from './useTimelineMetrics';

interface LaneRowProps {
  axis?: ReactNode;
  renderLane(parent: Parent): ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The timeline's three columns: the axis and a lane for each parent. */
export function LaneRow({ axis, renderLane, style }: LaneRowProps): ReactElement {
  const { axisWidth } = useTimelineMetrics();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.axis, { width: axisWidth }]}>{axis}</View>
      <View style={styles.lanes}>
        {PARENTS.map((parent) => (
          <View key={parent} style={styles.lane}>
            {renderLane(parent)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingEnd: SPACING.screen },
  axis: { paddingStart: SPACING.screen, justifyContent: 'center' },
  lanes: { flex: 1, flexDirection: 'row', gap: LANE_GAP },
  lane: { flex: 1, justifyContent: 'center' },
});
