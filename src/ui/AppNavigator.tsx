import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';

import { useAppState, useDependencies } from './AppContext';
import type { RouteParams } from './routes';
import { AdjustSheet } from './screens/adjust/AdjustSheet';
import { EraseScreen } from './screens/EraseScreen';
import { ImportScreen } from './screens/import/ImportScreen';
import { NowScreen } from './screens/now/NowScreen';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { SessionEditScreen } from './screens/session-edit/SessionEditScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { SetupScreen } from './screens/SetupScreen';
import { TimelineScreen } from './screens/timeline/TimelineScreen';
import { TotalsScreen } from './screens/totals/TotalsScreen';
import { createNavigationTheme } from './theme/createNavigationTheme';
import { TYPOGRAPHY } from './theme/typography';
import { useTheme } from './theme/useTheme';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: TYPOGRAPHY.button.fontSize, fontWeight: '600' },
};
const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };

export function AppNavigator(): ReactElement {
  const { lifecycle, sheetPresentation } = useDependencies();
  const palette = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(palette), [palette]);
  const needsRecovery = useAppState((state) => state.recovery !== null);
  const isSetupDone = useAppState((state) => state.settings.setupDone);
  const navigationRef = useNavigationContainerRef<RouteParams>();

  // The app's only link is the widget's, which opens Now: the bottom route of the stack.
  useEffect(
    () =>
      lifecycle.subscribe((event) => {
        if (event === 'linkOpened' && navigationRef.canGoBack()) {
          navigationRef.dispatch(StackActions.popToTop());
        }
      }),
    [lifecycle, navigationRef],
  );

  const eraseScreen = (
    <Stack.Screen name="Erase" component={EraseScreen} options={{ title: 'Erase all data' }} />
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      {/* On iOS the top screen decides the status bar's style, not Display.applyTheme. */}
      <Stack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, statusBarStyle: palette.systemBarStyle }}
      >
        {needsRecovery && (
          <>
            <Stack.Screen name="Recovery" component={RecoveryScreen} options={NO_HEADER} />
            {eraseScreen}
          </>
        )}
        {!needsRecovery && !isSetupDone && (
          <Stack.Screen name="Setup" component={SetupScreen} options={NO_HEADER} />
        )}
        {!needsRecovery && isSetupDone && (
          <>
            <Stack.Screen name="Now" component={NowScreen} options={NO_HEADER} />
            <Stack.Screen
              name="Adjust"
              component={AdjustSheet}
              options={{
                ...NO_HEADER,
                contentStyle: { backgroundColor: palette.surface },
                ...sheetPresentation.screenOptions,
              }}
            />
            <Stack.Screen name="Totals" component={TotalsScreen} />
            <Stack.Screen name="Timeline" component={TimelineScreen} />
            <Stack.Screen
              name="SessionEdit"
              component={SessionEditScreen}
              options={({ route }) => ({
                title: route.params.sessionId ? 'Edit sleep' : 'Add a sleep',
              })}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="Import"
              component={ImportScreen}
              options={{ title: 'Import sleep log' }}
            />
            {eraseScreen}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
