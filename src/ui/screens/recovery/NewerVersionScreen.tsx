import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';

export function NewerVersionScreen(): ReactElement {
  return (
    <Screen>
      <StatusMessage
        icon={CircleArrowUp}
        title="Update the app to continue"
        paragraphs={['Your sleep log was saved by a newer version. It has been left as it is.']}
      />
    </Screen>
  );
}
