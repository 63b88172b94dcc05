import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from './ports';
import { createAppStore } from './state/createAppStore';
import { startTicker } from './state/startTicker';
import { startWidgetSync } from './state/startWidgetSync';
import { AppContext } from './ui/AppContext';
import { RootView } from './ui/RootView';
import { RenderErrorScreen } from './ui/screens/recovery/RenderErrorScreen';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [context] = useState(() => ({ dependencies, store: createAppStore(dependencies) }));

  useEffect(() => startTicker(context.store, context.dependencies), [context]);
  useEffect(() => startWidgetSync(context.store, context.dependencies), [context]);

  return (
    <AppContext value={context}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <RootView />
        </ErrorBoundary>
      </SafeAreaProvider>
    </AppContext>
  );
}
