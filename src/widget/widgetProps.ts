// Props are stored in UserDefaults on iOS, which throws on null: omit a key instead.

/** Everything that a layout would otherwise read from a module constant. */
export interface WidgetAppearance {
  url: string;
  colors: { background: string; text: string; textMuted: string };
  labels: { title: string; longerBlock: string; setupTitle: string; setupHint: string };
}

export interface WidgetParent {
  name: string;
  color: string;
  /** "2:00" or "+0:45" */
  debt: string;
  /** "over target". Present only for a negative debt. */
  debtSuffix?: string;
  /** "Awake" or "Asleep" */
  status: string;
  /** Present only while asleep. `duration` is the one at the entry's time. */
  sleep?: { startMs: number; duration: string };
  accessibilityLabel: string;
}

export interface WidgetEntry {
  timeMs: number;
  /** "as of 03:12" */
  asOf: string;
  parents: WidgetParent[];
  longerBlock: { text: string; color: string };
}

export interface WidgetProps {
  appearance: WidgetAppearance;
  /** In ascending order of `timeMs`. Empty before setup and after erase. */
  entries: WidgetEntry[];
}
