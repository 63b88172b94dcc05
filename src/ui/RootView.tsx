import { useLayoutEffect, type ReactElement } from 'react';

import { useAppState, useDependencies } from './AppContext';
import { AppNavigator } from './AppNavigator';
import { LoadFailedScreen } from './screens/recovery/LoadFailedScreen';
import { NewerVersionScreen } from './screens/recovery/NewerVersionScreen';

export function RootView(): ReactElement {
  const { display } = useDependencies();
  const themeName = useAppState((state) => state.settings.theme);
  const loadStatus = useAppState((state) => state.loadStatus);

  useLayoutEffect(() => {
    display.applyTheme(themeName);
  }, [display, themeName]);

  if (loadStatus === 'failed') return <LoadFailedScreen />;
  if (loadStatus === 'newerVersion') return <NewerVersionScreen />;
  return <AppNavigator />;
}
