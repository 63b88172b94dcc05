import type { WidgetSnapshot } from '../domain/buildWidgetSnapshots';
import { createDateTimeFormatter } from '../domain/formatDateTime';
import {
  formatDebtValue,
  formatDuration,
  formatSpokenDebt,
  getDebtLabel,
} from '../domain/formatDuration';
import { floorToMinutes } from '../domain/timeRange';
import type { WidgetTimeline } from '../ports';
import { PALETTES } from '../ui/theme/palettes';
import { buildWidgetAppearance } from './buildWidgetAppearance';
import type { WidgetEntry, WidgetParent, WidgetProps } from './widgetProps';

function buildParent(
  { name, debt24Min, asleep, sleepStartAt }: WidgetSnapshot['parents'][number],
  color: string,
  timeMs: number,
): WidgetParent {
  const status = asleep ? 'Asleep' : 'Awake';
  const parent: WidgetParent = {
    name,
    color,
    debt: formatDebtValue(debt24Min),
    status,
    accessibilityLabel: `${name}, ${status.toLowerCase()}, ${formatSpokenDebt(debt24Min)}`,
  };
  if (debt24Min < 0) parent.debtSuffix = getDebtLabel(debt24Min);
  if (sleepStartAt !== null) {
    const startMs = Date.parse(sleepStartAt);
    parent.sleep = { startMs, duration: formatDuration(floorToMinutes(timeMs - startMs)) };
  }
  return parent;
}

/** Formats every string and resolves every colour, because a layout cannot import code. */
export function buildWidgetProps({ snapshots, themeName, locale }: WidgetTimeline): WidgetProps {
  const palette = PALETTES[themeName];
  const { formatTime, formatWeekday } = createDateTimeFormatter(locale);

  const entries = snapshots.map((snapshot, index): WidgetEntry => {
    const timeMs = Date.parse(snapshot.generatedAt);
    const parentA = buildParent(snapshot.parents[0], palette.parents.A.accent, timeMs);
    const parentB = buildParent(snapshot.parents[1], palette.parents.B.accent, timeMs);
    const longerBlocks = {
      A: { text: parentA.name, color: parentA.color },
      B: { text: parentB.name, color: parentB.color },
      even: { text: 'Even', color: palette.text },
    };
    // The last entry stays on screen until the next publish, which can be days later.
    const isLastEntry = index === snapshots.length - 1;
    const time = formatTime(timeMs);
    return {
      timeMs,
      asOf: isLastEntry ? `as of ${formatWeekday(timeMs)} ${time}` : `as of ${time}`,
      parents: [parentA, parentB],
      longerBlock: longerBlocks[snapshot.longerBlock],
    };
  });

  return { appearance: buildWidgetAppearance(themeName), entries };
}
