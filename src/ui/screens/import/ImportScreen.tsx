import FileAlert from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';

import { useActions } from '../../AppContext';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getImportErrorMessage } from '../../messages/importMessages';
import type { ScreenProps } from '../../routes';
import { ImportConfirmation } from './ImportConfirmation';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { pickImportFile } = useActions();
  const { log } = route.params;
  useAnnouncement('rows' in log ? undefined : getImportErrorMessage(log.error));

  async function pickAnotherFile(): Promise<void> {
    const pickedLog = await pickImportFile();
    if (pickedLog) navigation.setParams({ log: pickedLog });
  }

  if ('rows' in log) return <ImportConfirmation rows={log.rows} onClose={navigation.goBack} />;

  return (
    <Screen
      footer={
        <>
          <Button label="Choose another file" variant="primary" onPress={pickAnotherFile} />
          <Button label="Cancel" variant="outline" onPress={navigation.goBack} />
        </>
      }
    >
      <StatusMessage
        icon={FileAlert}
        title="Nothing was imported"
        paragraphs={[getImportErrorMessage(log.error)]}
      />
    </Screen>
  );
}
