import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TIMELINE_MS } from '../../../domain/buildTimeline';
import { formatDuration, formatSpokenDuration } from '../../../domain/formatDuration';
import { PARENTS } from '../../../domain/session';
import { floorToMinutes } from '../../../domain/timeRange';
import { useActions, useAppState, useDependencies } from '../../AppContext';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Figure } from '../../components/Figure';
import { KeepInView } from '../../components/KeepInView';
import { Screen } from '../../components/Screen';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLongName } from '../../hooks/useHasLongName';
import { useParentNames } from '../../hooks/useParentNames';
import { getSessionErrorDetail, SESSION_ERROR_MESSAGES } from '../../messages/sessionMessages';
import type { ScreenProps } from '../../routes';
import { useTheme } from '../../theme/useTheme';
import { DateTimeField } from './DateTimeField';
import { EditActions } from './EditActions';
import { RunningCheckbox } from './RunningCheckbox';
import { useSessionDraft, type PickerTarget } from './useSessionDraft';

const FIELD_LABELS = { start: 'Fell asleep', end: 'Woke up' };

export function SessionEditScreen({ navigation, route }: ScreenProps<'SessionEdit'>): ReactElement {
  const { sessionId } = route.params;
  const { DateTimePicker } = useDependencies();
  const { saveSession, deleteSession } = useActions();
  const palette = useTheme();
  const formatter = useFormatter();
  const names = useParentNames();
  const hasLongName = useHasLongName();
  const nowMs = useAppState((state) => state.nowMs);
  const form = useSessionDraft(route.params);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const [rejectedSaveCount, setRejectedSaveCount] = useState(0);

  const { draft, error } = form;
  const durationMin = floorToMinutes((draft.endMs ?? nowMs) - draft.startMs);
  const pickerValueMs = pickerTarget?.field === 'start' ? draft.startMs : form.suggestedEndMs;

  // popTo replaces this screen when Timeline is not in the stack.
  function saveDraft(): void {
    const result = saveSession(draft, sessionId);
    if (result === 'saved') navigation.popTo('Timeline');
    else if (result === 'invalid') setRejectedSaveCount((count) => count + 1);
  }

  function deleteDraftSession(): void {
    if (sessionId && deleteSession(sessionId)) navigation.popTo('Timeline');
  }

  return (
    <Screen
      footer={
        <EditActions
          onSave={saveDraft}
          onCancel={navigation.goBack}
          onDelete={sessionId ? deleteDraftSession : undefined}
        />
      }
    >
      <ChoiceGroup
        label="Who slept"
        choices={PARENTS.map((value) => ({
          value,
          label: names[value],
          colors: palette.parents[value],
        }))}
        textVariant={hasLongName ? 'label' : 'button'}
        selectedValue={draft.parent}
        onSelect={form.selectParent}
      />
      <SpokenGroup label={`${formatSpokenDuration(durationMin)} asleep`} style={styles.duration}>
        <Figure value={formatDuration(durationMin)} />
        <Text isMuted>{draft.endMs === null ? 'asleep so far' : 'asleep'}</Text>
      </SpokenGroup>
      <DateTimeField
        label={FIELD_LABELS.start}
        valueMs={draft.startMs}
        onPick={(mode) => setPickerTarget({ field: 'start', mode })}
      />
      <DateTimeField
        label={FIELD_LABELS.end}
        valueMs={draft.endMs}
        onPick={(mode) => setPickerTarget({ field: 'end', mode })}
      />
      {error && (
        // Each rejected Save remounts the error, which announces it and scrolls to it again.
        <KeepInView key={rejectedSaveCount}>
          <ErrorMessage
            message={SESSION_ERROR_MESSAGES[error.kind]}
            detail={getSessionErrorDetail(error, draft, formatter)}
          />
        </KeepInView>
      )}
      <RunningCheckbox isChecked={draft.endMs === null} onToggle={form.toggleRunning} />
      {pickerTarget && (
        <DateTimePicker
          mode={pickerTarget.mode}
          title={FIELD_LABELS[pickerTarget.field]}
          valueMs={pickerValueMs}
          minimumMs={Math.min(nowMs - TIMELINE_MS, draft.startMs)}
          maximumMs={nowMs}
          onConfirm={(pickedMs) => {
            form.applyPickedValue(pickerTarget, pickedMs);
            setPickerTarget(null);
          }}
          onCancel={() => setPickerTarget(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ duration: { alignItems: 'center' } });
