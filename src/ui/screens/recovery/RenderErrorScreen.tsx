import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen
      footer={<Button label="Try again" variant="primary" onPress={() => resetErrorBoundary()} />}
    >
      <StatusMessage
        icon={CircleAlert}
        title="Something went wrong"
        paragraphs={['Your sleep log is safe, and any running sleep is still being counted.']}
      />
    </Screen>
  );
}
