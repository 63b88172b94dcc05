import type { LocalePreferences } from '../../src/domain/formatDateTime';
import type { Settings } from '../../src/domain/settings';

/** A user action. `tap` and `field` are the start of an accessible name. */
export type Step = { tap: string } | { field: string; text: string };

export interface Scenario {
  /** Changes to the sample settings, or null for a fresh install. */
  settings?: Partial<Record<keyof Settings, unknown>> | null;
  /** Returns the stored records. The default is the sample week. */
  createRecords?(nowMs: number): unknown[];
  /** The default is SAMPLE_NOW_MS. */
  nowMs?: number;
  locale?: LocalePreferences;
  failure?: 'read' | 'write' | 'render' | 'lostMainInstance';
  /** The content of the file that Import picks. */
  importText?: string;
  /** Performed after launch, to reach the state. */
  steps?: Step[];
  showsWidgets?: boolean;
}
