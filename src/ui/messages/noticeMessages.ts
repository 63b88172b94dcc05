import { getAdjustableMs } from '../../domain/adjustSession';
import type { DateTimeFormatter } from '../../domain/formatDateTime';
import { toDraft } from '../../domain/session';
import type { ParentNames } from '../../domain/settings';
import type { Notice, SessionChange } from '../../state/appState';

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

function getChangeMessage(
  { kind, session }: SessionChange,
  names: ParentNames,
  formatter: DateTimeFormatter,
): string {
  const name = names[session.parent];
  const time = formatter.formatTime(getAdjustableMs(toDraft(session)));
  switch (kind) {
    case 'started':
      return `${name} fell asleep at ${time}`;
    case 'reopened':
      return `${name} is still asleep, since ${time}`;
    case 'stopped':
      return `${name} woke up at ${time}`;
    case 'adjusted':
      return `${name}'s ${session.endAt === null ? 'start' : 'wake time'} moved to ${time}`;
  }
}

export function getNoticeMessage(
  notice: Notice,
  names: ParentNames,
  formatter: DateTimeFormatter,
): string {
  switch (notice.kind) {
    case 'changed':
      return getChangeMessage(notice.change, names, formatter);
    case 'startRejected':
      return 'The clock was set back. The last sleep ends in the future.';
    case 'saveFailed':
    case 'undoFailed':
      return SAVE_FAILED_MESSAGE;
  }
}
