import { minutesInHour } from 'date-fns/constants';

import { formatCount } from './formatCount';

function splitMinutes(totalMinutes: number): { hours: number; minutes: number } {
  return { hours: Math.floor(totalMinutes / minutesInHour), minutes: totalMinutes % minutesInHour };
}

/** 102 gives "1:42". */
export function formatHoursMinutes(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** 102 gives "1h 42m"; 45 gives "45m". */
export function formatDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return hours === 0 ? `${minutes}m` : `${hours}h ${minutes}m`;
}

/** 420 gives "7 h"; 450 gives "7 h 30 min". */
export function formatTarget(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** 102 gives "1 hour 42 minutes". */
export function formatSpokenDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0) return formatCount(hours, 'hour');
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}

/** 120 gives "2:00"; -45 gives "+0:45". */
export function formatDebtValue(debtMinutes: number): string {
  return `${debtMinutes < 0 ? '+' : ''}${formatHoursMinutes(Math.abs(debtMinutes))}`;
}

export function getDebtLabel(debtMinutes: number): string {
  return debtMinutes < 0 ? 'over target' : 'debt';
}

/** 120 gives "2:00"; -45 gives "+0:45 over target". */
export function formatDebt(debtMinutes: number): string {
  const value = formatDebtValue(debtMinutes);
  return debtMinutes < 0 ? `${value} ${getDebtLabel(debtMinutes)}` : value;
}

/** 120 gives "2 hours debt"; -45 gives "45 minutes over target". */
export function formatSpokenDebt(debtMinutes: number): string {
  return `${formatSpokenDuration(Math.abs(debtMinutes))} ${getDebtLabel(debtMinutes)}`;
}
