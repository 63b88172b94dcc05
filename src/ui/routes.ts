import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ParsedLog } from '../domain/csv/parseSleepLog';
import type { Parent } from '../domain/session';

export type RouteParams = {
  Recovery: undefined;
  Setup: undefined;
  Now: undefined;
  Adjust: { parent: Parent };
  Totals: undefined;
  Timeline: undefined;
  /** Without `sessionId`, the screen adds a session for `parent`. */
  SessionEdit: { sessionId?: string; parent?: Parent };
  Settings: undefined;
  Import: { log: ParsedLog };
  Erase: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
