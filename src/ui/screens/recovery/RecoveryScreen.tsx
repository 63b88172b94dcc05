import FileAlert from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';

import { useActions, useAppState } from '../../AppContext';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import type { ScreenProps } from '../../routes';
import { describeRecovery } from './describeRecovery';

export function RecoveryScreen({ navigation }: ScreenProps<'Recovery'>): ReactElement {
  const { dismissRecovery } = useActions();
  const report = useAppState((state) => state.recovery);
  return (
    <Screen
      footer={
        <>
          <Button label="Continue" variant="primary" onPress={dismissRecovery} />
          <Button
            label="Erase all data"
            variant="dangerOutline"
            onPress={() => navigation.navigate('Erase')}
          />
        </>
      }
    >
      {report && <StatusMessage icon={FileAlert} {...describeRecovery(report)} />}
    </Screen>
  );
}
