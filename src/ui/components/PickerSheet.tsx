import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';

import { useReduceMotion } from '../hooks/useReduceMotion';
import { BottomPanel } from './BottomPanel';
import { Button } from './Button';
import { Row } from './Row';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

interface PickerSheetProps extends PropsWithChildren {
  title: string;
  onDone(): void;
  onCancel(): void;
}

/** A modal panel for a picker that has no dialog of its own. */
export function PickerSheet({ title, onDone, onCancel, children }: PickerSheetProps): ReactElement {
  return (
    <Modal
      transparent
      aria-label={title}
      animationType={useReduceMotion() ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <BottomPanel onDismiss={onCancel}>
        <SheetContent>
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          {children}
          <Row>
            <Button label="Cancel" variant="outline" guardsDoubleTap onPress={onCancel} />
            <Button label="Done" variant="primary" guardsDoubleTap onPress={onDone} />
          </Row>
        </SheetContent>
      </BottomPanel>
    </Modal>
  );
}
