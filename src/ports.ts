import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';

import type { WidgetSnapshot } from './domain/buildWidgetSnapshots';
import type { LocalePreferences } from './domain/formatDateTime';
import type { ThemeName } from './domain/settings';

export type Unsubscribe = () => void;

/** Synchronous storage. Each method is atomic, and throws when it fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  clearAll(): void;
}

export interface StorageInstances {
  main: KeyValueStore;
  backup: KeyValueStore;
}

export interface Clock {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timeout. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}

/** `linkOpened`: the running app received a URL of its scheme, as a widget tap sends. */
type LifecycleEvent = 'foreground' | 'background' | 'linkOpened';

export interface AppLifecycle {
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
}

export interface Haptics {
  playTap(): void;
}

export interface Display {
  /** The system's text size multiplier; 1 is the default size. */
  getFontScale(): number;
  /** Themes what the system draws: bars, root background, keyboard and dialogs. */
  applyTheme(themeName: ThemeName): void;
}

export interface WidgetTimeline {
  /** In ascending order of `generatedAt`. Empty before setup and after erase. */
  snapshots: WidgetSnapshot[];
  themeName: ThemeName;
  locale: LocalePreferences;
}

export interface WidgetPublisher {
  /** Replaces all of the widget's data. May throw. */
  publish(timeline: WidgetTimeline): void;
}

interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Opens the share sheet for a temporary CSV file. Also resolves when the user cancels. */
  shareCsvFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes exported files and copies of picked files. May throw. */
  deleteTemporaryFiles(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  valueMs: number;
  /** Bounds of the selectable days. Ignored when `mode` is 'time'. */
  minimumMs: number;
  maximumMs: number;
  /** In `pickedMs`, only the local day ('date') or the local hour and minute ('time') are set. */
  onConfirm(pickedMs: number): void;
  onCancel(): void;
}

/** How the navigator presents a route as a bottom sheet. */
export interface SheetPresentation {
  screenOptions: NativeStackNavigationOptions;
  Container: ComponentType<PropsWithChildren>;
  /** True when the sheet itself keeps its content clear of the home indicator. */
  addsBottomInset: boolean;
}

export interface AppDependencies {
  storage: StorageInstances;
  clock: Clock;
  deviceLocale: DeviceLocale;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  display: Display;
  widgetPublisher: WidgetPublisher;
  fileTransfer: FileTransfer;
  /** Presents itself modally while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  sheetPresentation: SheetPresentation;
  /** Returns a UUID. */
  generateId(): string;
}
