import { formatCount } from '../../../domain/formatCount';
import type { RecoveryReport } from '../../../storage/loadAppData';

function getTitle({
  validSessionCount,
  invalidSessionCount,
  wereSettingsReset,
}: RecoveryReport): string {
  if (invalidSessionCount !== 0) {
    return `${validSessionCount > 0 ? 'Some' : 'Your'} saved sleep couldn't be read`;
  }
  return wereSettingsReset ? "Your settings couldn't be read" : 'Your data was restored';
}

function describeSessions({ validSessionCount, invalidSessionCount }: RecoveryReport): string {
  const valid = `${formatCount(validSessionCount, 'sleep')} ${validSessionCount === 1 ? 'is' : 'are'} fine.`;
  if (invalidSessionCount === 0) return validSessionCount > 0 ? valid : '';

  const prefix = validSessionCount > 0 ? `${valid} ` : '';
  if (invalidSessionCount === null) {
    return `${prefix}The damaged log was set aside, so your totals may be missing sleep.`;
  }
  const subject = prefix ? invalidSessionCount : formatCount(invalidSessionCount, 'sleep');
  const predicate =
    invalidSessionCount === 1 ? "was set aside and isn't" : "were set aside and aren't";
  return `${prefix}${subject} ${predicate} counted in your totals.`;
}

export function describeRecovery(report: RecoveryReport): { title: string; paragraphs: string[] } {
  const paragraphs = [
    describeSessions(report),
    report.wasBackupUsed ? 'The backup on this phone was used. Check your latest sleep.' : '',
    report.wereSettingsReset ? "You'll enter your names and sleep target again." : '',
  ];
  return { title: getTitle(report), paragraphs: paragraphs.filter(Boolean) };
}
