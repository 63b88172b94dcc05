import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ChartGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PARENTS, type Parent, type SleepSession } from '../../../domain/session';
import { useActions, useDependencies } from '../../AppContext';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useFigures } from '../../hooks/useFigures';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../routes';
import { SPACING } from '../../theme/metrics';
import { LongerBlockSummary } from './LongerBlockSummary';
import { NowHeader } from './NowHeader';
import { ParentTile } from './ParentTile';

const LINKS = [
  { route: 'Totals', icon: ChartColumn },
  { route: 'Timeline', icon: ChartGantt },
  { route: 'Settings', icon: SettingsIcon },
] as const;

export function NowScreen({ navigation }: ScreenProps<'Now'>): ReactElement {
  const { haptics } = useDependencies();
  const { toggleSleep } = useActions();
  const figures = useFigures();
  const insets = useSafeAreaInsets();
  const { bottomPadding, isShortScreen, isSingleColumn } = useLayout();

  function editSession(session: SleepSession): void {
    navigation.navigate('SessionEdit', { sessionId: session.id });
  }

  function toggleParent(parent: Parent): void {
    const result = toggleSleep(parent);
    if (result.kind !== 'ignored') haptics.playTap();
    if (result.kind === 'stopRejected') editSession(result.session);
  }

  function adjustParent(parent: Parent): void {
    navigation.navigate(figures.parents[parent].latestSession ? 'Adjust' : 'SessionEdit', {
      parent,
    });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <NowHeader onEditSession={editSession} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isShortScreen && styles.shortContent,
          { paddingBottom: bottomPadding },
        ]}
      >
        {PARENTS.map((parent) => (
          <ParentTile
            key={parent}
            parent={parent}
            figures={figures.parents[parent]}
            onToggle={() => toggleParent(parent)}
            onAdjust={() => adjustParent(parent)}
            onEditSession={editSession}
          />
        ))}
        <LongerBlockSummary figures={figures} />
        <Row>
          {LINKS.map(({ route, icon }) => (
            <Button
              key={route}
              label={route}
              icon={icon}
              variant="quiet"
              isStacked={!isSingleColumn}
              textVariant="label"
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
  },
  shortContent: { gap: 6, paddingTop: 4 },
});
