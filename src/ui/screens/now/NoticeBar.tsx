import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SleepSession } from '../../../domain/session';
import type { Notice } from '../../../state/appState';
import { useActions } from '../../AppContext';
import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useParentNames } from '../../hooks/useParentNames';
import { getNoticeMessage } from '../../messages/noticeMessages';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface NoticeBarProps {
  notice: Notice;
  onEditSession(session: SleepSession): void;
}

export function NoticeBar({ notice, onEditSession }: NoticeBarProps): ReactElement {
  const palette = useTheme();
  const { undoChange } = useActions();
  const { isNarrow, isSingleColumn } = useLayout();
  const message = getNoticeMessage(notice, useParentNames(), useFormatter());
  useAnnouncement(message);
  const isError = notice.kind !== 'changed';

  function renderAction(label: string, glyph: LucideIcon, onPress: () => void): ReactElement {
    const color = isError ? palette.danger : palette.accent;
    return (
      <Touchable aria-label={label} onPress={onPress} style={styles.action}>
        {!isSingleColumn && <Icon glyph={glyph} color={color} />}
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <FadeIn
      style={[
        styles.bar,
        { backgroundColor: isError ? palette.dangerTint : palette.surfaceRaised },
      ]}
    >
      {notice.kind === 'saveFailed' && <Icon glyph={CircleAlert} color={palette.danger} />}
      <Text
        role={isError ? 'alert' : 'status'}
        variant={isNarrow ? 'minimum' : 'body'}
        color={isError ? palette.danger : palette.text}
        numberOfLines={3}
        adjustsFontSizeToFit
        style={styles.message}
      >
        {message}
      </Text>
      {'change' in notice && renderAction('Undo', Undo, undoChange)}
      {notice.kind === 'startRejected' &&
        renderAction('Fix', Pencil, () => onEditSession(notice.session))}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADII.control,
    paddingStart: SPACING.card,
  },
  message: { flex: 1 },
  action: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingEnd: SPACING.card,
  },
});
