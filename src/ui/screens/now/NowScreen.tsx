import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PARENTS, type Parent, type SleepSession } from '../../../domain/session';
import { useAppContext } from '../../AppContext';
import { useFigures } from '../../hooks/useFigures';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../routes';
import { SPACING } from '../../theme/metrics';
import { LongerBlockSummary } from './LongerBlockSummary';
import { NowHeader } from './NowHeader';
import { NowLinks } from './NowLinks';
import { ParentTile } from './ParentTile';

export function NowScreen({ navigation }: ScreenProps<'Now'>): ReactElement {
  const { store, dependencies } = useAppContext();
  const figures = useFigures();
  const insets = useSafeAreaInsets();
  const { bottomPadding, isShortScreen } = useLayout();

  function editSession(session: SleepSession): void {
    navigation.navigate('SessionEdit', { sessionId: session.id });
  }

  function toggleParent(parent: Parent): void {
    const previousSessions = store.getState().sessions;
    const result = store.actions.toggleSleep(parent);
    // The haptic confirms a saved change, so a failed or rejected tap has none.
    if (store.getState().sessions !== previousSessions) dependencies.haptics.playTap();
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
        <NowLinks navigation={navigation} />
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
