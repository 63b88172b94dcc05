import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Row } from '../../components/Row';
import { SaveFailureMessage } from '../../components/SaveFailureMessage';

interface EditActionsProps {
  onSave(): void;
  onCancel(): void;
  /** Undefined for a session that is not stored yet. */
  onDelete?(): void;
}

export function EditActions({ onSave, onCancel, onDelete }: EditActionsProps): ReactElement {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (onDelete && isConfirmingDelete) {
    // "Keep it" takes the position of "Delete", so that a double tap deletes nothing.
    return (
      <>
        <SaveFailureMessage />
        <ErrorMessage message="Delete this sleep?" detail="This can't be undone." />
        <Row>
          <Button label="Yes, delete" variant="danger" onPress={onDelete} />
          <Button label="Keep it" variant="outline" onPress={() => setIsConfirmingDelete(false)} />
        </Row>
      </>
    );
  }

  return (
    <>
      <SaveFailureMessage />
      <Button label="Save" variant="primary" onPress={onSave} />
      <Row>
        <Button label="Cancel" variant="outline" onPress={onCancel} />
        {onDelete && (
          <Button
            label="Delete"
            icon={Trash}
            variant="dangerOutline"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </Row>
    </>
  );
}
