import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppState } from '../AppContext';
import { SAVE_FAILED_MESSAGE } from '../messages/noticeMessages';
import { ErrorMessage } from './ErrorMessage';

/** Shown by each screen that writes, after a failed write. */
export function SaveFailureMessage(): ReactElement | null {
  const notice = useAppState((state) => state.notice);
  if (!useIsFocused() || notice?.kind !== 'saveFailed') return null;
  // The key remounts the message, so that each failure is announced.
  return <ErrorMessage key={notice.expiresAtMs} message={SAVE_FAILED_MESSAGE} />;
}
