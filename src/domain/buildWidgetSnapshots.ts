import * as z from 'zod/mini';

import { calculateTotals, LONGEST_WINDOW_MS, selectCountedRanges } from './calculateTotals';
import { instantSchema, mapParents, PARENTS, type SleepSession } from './session';
import { findLatestSession } from './sessionList';
import { getParentNames, type Settings } from './settings';
import { DAY_MS, MINUTE_MS, toIsoString } from './timeRange';

const STEP_MS = 15 * MINUTE_MS;
const SNAPSHOT_COUNT = DAY_MS / STEP_MS + 1;

const parentSnapshotSchema = z.object({
  name: z.string(),
  debt24Min: z.int(),
  asleep: z.boolean(),
  sleepStartAt: z.nullable(instantSchema),
});

const widgetSnapshotSchema = z.object({
  generatedAt: instantSchema,
  /** Parent A, then parent B. */
  parents: z.tuple([parentSnapshotSchema, parentSnapshotSchema]),
  longerBlock: z.enum([...PARENTS, 'even']),
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/**
 * Returns a snapshot for `nowMs` and for every 15 minutes of the following 24 h, assuming that
 * `sessions` does not change. Returns none before setup.
 */
export function buildWidgetSnapshots(
  sessions: SleepSession[],
  settings: Settings,
  nowMs: number,
): WidgetSnapshot[] {
  if (!settings.setupDone) return [];
  const names = getParentNames(settings);
  const ranges = selectCountedRanges(sessions, nowMs - LONGEST_WINDOW_MS);
  const sleepStarts = mapParents((parent) => {
    const session = findLatestSession(sessions, parent);
    return session?.endAt === null ? session.startAt : null;
  });

  return Array.from({ length: SNAPSHOT_COUNT }, (_, index) => {
    const entryMs = nowMs + index * STEP_MS;
    const totals = calculateTotals(ranges, settings.targetMinutes, entryMs);
    return widgetSnapshotSchema.parse({
      generatedAt: toIsoString(entryMs),
      parents: PARENTS.map((parent) => ({
        name: names[parent],
        debt24Min: totals.parents[parent].debt24Min,
        asleep: sleepStarts[parent] !== null,
        sleepStartAt: sleepStarts[parent],
      })),
      longerBlock: totals.longerBlock,
    });
  });
}
