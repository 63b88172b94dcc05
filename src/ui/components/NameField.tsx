import type { ReactElement } from 'react';

import type { Parent } from '../../domain/session';
import { MAX_NAME_LENGTH, type NameError } from '../../domain/settings';
import { ParentDot } from './ParentDot';
import { TextField, type TextFieldProps } from './TextField';

const ERROR_MESSAGES: Record<NameError, string> = {
  empty: 'Enter a name',
  tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer`,
  duplicate: 'The two names must differ',
};

interface NameFieldProps extends Omit<TextFieldProps, 'aria-label'> {
  parent: Parent;
  error: NameError | null;
}

export function NameField({ parent, error, ...props }: NameFieldProps): ReactElement {
  const isLastField = parent === 'B';
  return (
    <TextField
      aria-label={`Parent ${parent}`}
      autoCapitalize="words"
      enterKeyHint={isLastField ? 'done' : 'next'}
      submitBehavior={isLastField ? 'blurAndSubmit' : 'submit'}
      errorMessage={error ? ERROR_MESSAGES[error] : undefined}
      marker={<ParentDot parent={parent} />}
      placeholder="Name"
      {...props}
    />
  );
}
