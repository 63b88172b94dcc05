import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';

import type { SessionDraft } from '../../../domain/session';
import type { SessionError } from '../../../domain/validateSession';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { getSessionErrorDetail, SESSION_ERROR_MESSAGES } from '../../messages/sessionMessages';

interface DraftErrorProps {
  error: SessionError;
  draft: SessionDraft;
}

/** Scrolls into view and is announced on mount. Change its `key` to repeat both. */
export function DraftError({ error, draft }: DraftErrorProps): ReactElement {
  const scrollIntoView = useScrollIntoView();
  const containerRef = useRef<ViewInstance>(null);

  useEffect(() => {
    scrollIntoView(containerRef.current);
    return () => scrollIntoView(null);
  }, [scrollIntoView]);

  return (
    <View ref={containerRef} collapsable={false}>
      <ErrorMessage
        message={SESSION_ERROR_MESSAGES[error.kind]}
        detail={getSessionErrorDetail(error, draft, useFormatter())}
      />
    </View>
  );
}
