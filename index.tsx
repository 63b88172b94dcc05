import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { createMmkvStore } from './src/adapters/createMmkvStore';
import { createWidgetPublisher } from './src/adapters/createWidgetPublisher';
import { DateTimePicker } from './src/adapters/DateTimePicker';
import { deviceLocale } from './src/adapters/deviceLocale';
import { display } from './src/adapters/display';
import { fileTransfer } from './src/adapters/fileTransfer';
import { haptics } from './src/adapters/haptics';
import { lifecycle } from './src/adapters/lifecycle';
import { reloadOnTimeZoneChange } from './src/adapters/reloadOnTimeZoneChange';
import { sheetPresentation } from './src/adapters/sheetPresentation';
import { App } from './src/App';
import type { AppDependencies } from './src/ports';
import { systemClock } from './src/systemClock';

const dependencies: AppDependencies = {
  // The IDs are the names of the files that hold the user's data.
  storage: { main: createMmkvStore('main'), backup: createMmkvStore('backup') },
  clock: systemClock,
  deviceLocale,
  lifecycle,
  haptics,
  display,
  widgetPublisher: createWidgetPublisher(),
  fileTransfer,
  DateTimePicker,
  sheetPresentation,
  generateId: randomUUID,
};

function PhoneApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

reloadOnTimeZoneChange(lifecycle);
registerRootComponent(PhoneApp);
