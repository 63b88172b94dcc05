import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import type { ImportRow } from '../../../domain/csv/importTypes';
import { planImport } from '../../../domain/csv/planImport';
import { formatCount } from '../../../domain/formatCount';
import { getParentNames } from '../../../domain/settings';
import { useAppContext } from '../../AppContext';
import { Button } from '../../components/Button';
import { SaveFailureMessage } from '../../components/SaveFailureMessage';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ImportSummary } from './ImportSummary';

interface ImportConfirmationProps {
  rows: ImportRow[];
  onClose(): void;
}

export function ImportConfirmation({ rows, onClose }: ImportConfirmationProps): ReactElement {
  const { store } = useAppContext();
  const [plan] = useState(() => {
    const { sessions, settings, nowMs } = store.getState();
    return planImport(rows, sessions, getParentNames(settings), nowMs);
  });
  const [resultTitle, setResultTitle] = useState<string>();
  useAnnouncement(resultTitle);
  const newCount = plan.newDrafts.length;

  function importRows(): void {
    const previousCount = store.getState().sessions.length;
    if (!store.actions.importRows(rows)) return;
    const addedCount = store.getState().sessions.length - previousCount;
    setResultTitle(`${formatCount(addedCount, 'sleep')} added`);
  }

  const doneButton = <Button label="Done" variant="primary" onPress={onClose} />;
  if (resultTitle) {
    return (
      <Screen footer={doneButton}>
        <StatusMessage
          icon={Check}
          title={resultTitle}
          paragraphs={['Your totals are up to date.']}
        />
      </Screen>
    );
  }

  const importButtons = (
    <>
      <SaveFailureMessage />
      <Button
        label={`Add ${formatCount(newCount, 'sleep')}`}
        variant="primary"
        onPress={importRows}
      />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </>
  );
  return (
    <Screen footer={newCount > 0 ? importButtons : doneButton}>
      <ImportSummary plan={plan} />
    </Screen>
  );
}
