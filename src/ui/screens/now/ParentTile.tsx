import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ParentFigures } from '../../../domain/calculateFigures';
import { toDraft, type Parent, type SleepSession } from '../../../domain/session';
import { isRunningTooLong } from '../../../domain/validateSession';
import { useAppState } from '../../AppContext';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FadeIn } from '../../components/FadeIn';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useParentNames } from '../../hooks/useParentNames';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { describeSleepState } from './describeSleepState';
import { HistoryBar } from './HistoryBar';
import { StillAsleepBanner } from './StillAsleepBanner';
import { TileHeader } from './TileHeader';

interface ParentTileProps {
  parent: Parent;
  figures: ParentFigures;
  onToggle(): void;
  onAdjust(): void;
  onEditSession(session: SleepSession): void;
}

export function ParentTile({
  parent,
  figures,
  onToggle,
  onAdjust,
  onEditSession,
}: ParentTileProps): ReactElement {
  const palette = useTheme();
  const name = useParentNames()[parent];
  const nowMs = useAppState((state) => state.nowMs);
  const { isShortScreen, isSingleColumn } = useLayout();
  const { latestSession } = figures;
  const stateText = describeSleepState(latestSession, nowMs, useFormatter());

  const colors = palette.parents[parent];
  const isAsleep = latestSession?.endAt === null;
  const needsFix = isAsleep && isRunningTooLong(toDraft(latestSession), nowMs);
  const regularVariant = isShortScreen ? 'metricValue' : 'display';

  return (
    <Card
      style={[
        styles.tile,
        isShortScreen && styles.shortTile,
        isShortScreen && needsFix && styles.shortTileWithBanner,
        isAsleep && { backgroundColor: colors.tint },
      ]}
    >
      <TileHeader parent={parent} isAsleep={isAsleep} debtMinutes={figures.debt24Min} />
      <FadeIn key={String(isAsleep)} accessible role="group" aria-label={stateText.spoken}>
        <Text variant="lead" isMuted={!isAsleep}>
          {stateText.prefix}
          <Figure
            value={stateText.figure}
            variant={needsFix && isShortScreen ? 'heading' : regularVariant}
          />
        </Text>
      </FadeIn>
      {needsFix ? (
        <StillAsleepBanner onPress={() => onEditSession(latestSession)} />
      ) : (
        <HistoryBar parent={parent} figures={figures} isAsleep={isAsleep} />
      )}
      <View
        style={[
          styles.actions,
          !isSingleColumn && styles.actionRow,
          !isShortScreen && styles.spacedActions,
        ]}
      >
        <Button
          label={isAsleep ? 'Stop' : 'Start'}
          spokenLabel={`${name}, ${stateText.spoken}, ${isAsleep ? 'stop' : 'start'}`}
          icon={isAsleep ? Square : Play}
          isIconFilled
          onPress={onToggle}
          style={[styles.toggle, { backgroundColor: colors.barFill }]}
        />
        <Button
          label="Adjust"
          spokenLabel={`Adjust ${name}'s sleep`}
          icon={History}
          variant="outline"
          isStacked={!isSingleColumn}
          textVariant="label"
          guardsDoubleTap
          onPress={onAdjust}
          style={[styles.adjust, isAsleep && { borderColor: colors.barFill }]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: 6, paddingBottom: SPACING.card },
  shortTile: { gap: 4, paddingTop: 10, paddingBottom: SPACING.gap },
  shortTileWithBanner: { paddingTop: 5, paddingBottom: 8 },
  actions: { gap: 10 },
  spacedActions: { marginTop: 4 },
  actionRow: { flexDirection: 'row' },
  toggle: { flexGrow: 1, flexShrink: 1 },
  adjust: { minWidth: 76 },
});
