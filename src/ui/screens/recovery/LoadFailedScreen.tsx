import FileAlert from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';

import { useActions } from '../../AppContext';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';

export function LoadFailedScreen(): ReactElement {
  const { retryLoad } = useActions();
  return (
    <Screen footer={<Button label="Try again" variant="primary" onPress={retryLoad} />}>
      <StatusMessage
        icon={FileAlert}
        title="Couldn't open your sleep log"
        paragraphs={[
          'Nothing has been deleted. If this keeps happening, free up some storage and restart the phone.',
        ]}
      />
    </Screen>
  );
}
