import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { adjustSession, getAdjustableMs, type Adjustment } from '../../../domain/adjustSession';
import { toDraft } from '../../../domain/session';
import { findLatestSession, removeSession } from '../../../domain/sessionList';
import { validateSession } from '../../../domain/validateSession';
import { useAppContext, useAppState } from '../../AppContext';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { ParentName } from '../../components/ParentName';
import { Row } from '../../components/Row';
import { SaveFailureMessage } from '../../components/SaveFailureMessage';
import { Section } from '../../components/Section';
import { SheetContent } from '../../components/SheetContent';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useParentNames } from '../../hooks/useParentNames';
import { formatDateIfDistant } from '../../messages/sessionMessages';
import type { ScreenProps } from '../../routes';
import { useTheme } from '../../theme/useTheme';

const EARLIER_ADJUSTMENTS: Adjustment[] = [-5, -15, -30];
const LATER_ADJUSTMENTS: Adjustment[] = [15, 30, 'now'];

function formatAdjustment(adjustment: Adjustment): string {
  if (adjustment === 'now') return 'Just now';
  return `${adjustment < 0 ? '−' : '+'}${Math.abs(adjustment)} min`;
}

export function AdjustSheet({ navigation, route }: ScreenProps<'Adjust'>): ReactElement | null {
  const { parent } = route.params;
  const { store, dependencies } = useAppContext();
  const { haptics, sheetPresentation } = dependencies;
  const palette = useTheme();
  const formatter = useFormatter();
  const { isNarrow } = useLayout();
  const name = useParentNames()[parent];
  const nowMs = useAppState((state) => state.nowMs);
  // Read once, so that the content does not change while the sheet closes after a save.
  const [sessions] = useState(store.getState().sessions);

  const session = findLatestSession(sessions, parent);
  if (!session) return null;
  const otherSessions = removeSession(sessions, session.id);
  const adjustableMs = getAdjustableMs(toDraft(session));
  const date = formatDateIfDistant(adjustableMs, nowMs, formatter);
  const eventText = `${session.endAt === null ? 'fell asleep' : 'woke up'}${date ? ` on ${date}` : ''} at`;
  const time = formatter.formatTime(adjustableMs);

  function applyAdjustment(adjustment: Adjustment): void {
    // A second tap can arrive while the sheet closes.
    if (!navigation.isFocused()) return;
    if (store.actions.adjustLatestSession(parent, adjustment) !== 'saved') return;
    haptics.playTap();
    navigation.goBack();
  }

  const renderChoices = (adjustments: Adjustment[], backgroundColor: string): ReactElement => (
    <Row>
      {adjustments.map((adjustment) => (
        <Button
          key={adjustment}
          label={formatAdjustment(adjustment)}
          isDisabled={
            validateSession(adjustSession(session, adjustment, nowMs), otherSessions, nowMs) !==
            null
          }
          textVariant={isNarrow ? 'bodyStrong' : 'button'}
          guardsDoubleTap
          onPress={() => applyAdjustment(adjustment)}
          style={[styles.choice, { backgroundColor }]}
        />
      ))}
    </Row>
  );

  return (
    <sheetPresentation.Container>
      <SheetContent needsBottomInset={!sheetPresentation.addsBottomInset}>
        <SpokenGroup label={`${name} ${eventText} ${time}`} style={styles.summary}>
          <Text variant="lead" isMuted>
            <ParentName parent={parent} variant="button" /> {eventText}
          </Text>
          <Figure value={time} />
        </SpokenGroup>
        <SaveFailureMessage />
        <Section label="It was earlier">
          {renderChoices(EARLIER_ADJUSTMENTS, palette.parents[parent].barFill)}
        </Section>
        <Section label="It was later">
          {renderChoices(LATER_ADJUSTMENTS, palette.surfaceRaised)}
        </Section>
        <Row>
          <Button
            label="Exact time"
            icon={Pencil}
            variant="outline"
            textVariant={isNarrow ? 'label' : 'bodyStrong'}
            onPress={() => navigation.replace('SessionEdit', { sessionId: session.id })}
          />
          <Button
            label="Missed sleep"
            icon={Plus}
            variant="outline"
            textVariant={isNarrow ? 'label' : 'bodyStrong'}
            onPress={() => navigation.replace('SessionEdit', { parent })}
          />
        </Row>
      </SheetContent>
    </sheetPresentation.Container>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 6 },
  choice: { paddingHorizontal: 2 },
});
