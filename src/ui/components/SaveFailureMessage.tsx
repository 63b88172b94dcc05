import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppState } from '../AppContext';
import { SAVE_FAILED_MESSAGE } from '../messages/noticeMessages';
import { ErrorMessage } from './ErrorMessage';

/** Shown by each screen that writes, after a failed write. */
export function SaveFailureMessage(): ReactElement | null {
  const hasFailed = useAppState((state) => state.notice?.kind === 'saveFailed');
  return useIsFocused() && hasFailed ? <ErrorMessage message={SAVE_FAILED_MESSAGE} /> : null;
}
