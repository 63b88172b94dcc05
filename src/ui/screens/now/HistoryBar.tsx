import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ParentFigures } from '../../../domain/calculateFigures';
import { formatCount } from '../../../domain/formatCount';
import { formatSpokenDuration } from '../../../domain/formatDuration';
import type { Parent } from '../../../domain/session';
import { DAY_MS } from '../../../domain/timeRange';
import { useAppState } from '../../AppContext';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface HistoryBarProps {
  parent: Parent;
  figures: ParentFigures;
  isAsleep: boolean;
}

function toPercentOfDay(durationMs: number): `${number}%` {
  return `${(100 * durationMs) / DAY_MS}%`;
}

export function HistoryBar({ parent, figures, isAsleep }: HistoryBarProps): ReactElement {
  const palette = useTheme();
  const nowMs = useAppState((state) => state.nowMs);
  const { ranges24, total24Min } = figures;
  return (
    <SpokenGroup
      label={`Last 24 hours: ${formatCount(ranges24.length, 'sleep')}, ${formatSpokenDuration(total24Min)} in total`}
      style={styles.row}
    >
      <Text variant="minimum" isMuted>
        24 h ago
      </Text>
      <View
        style={[
          styles.track,
          { backgroundColor: isAsleep ? palette.background : palette.surfaceRaised },
        ]}
      >
        {ranges24.map(({ startMs, endMs }) => (
          <View
            key={startMs}
            style={[
              styles.segment,
              {
                end: toPercentOfDay(nowMs - endMs),
                width: toPercentOfDay(endMs - startMs),
                backgroundColor: palette.parents[parent].accent,
              },
            ]}
          />
        ))}
      </View>
      <Text variant="minimum" isMuted>
        now
      </Text>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  track: { flex: 1, minWidth: 60, height: 10, borderRadius: 5, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, borderRadius: 3 },
});
