import { useEffect, useState, type ReactElement } from 'react';

import type { AppDependencies, WidgetTimeline } from '../src/ports';
import { createAppStore } from '../src/state/createAppStore';
import { startWidgetSync } from '../src/state/startWidgetSync';
import { WidgetPreview } from './widgets/WidgetPreview';

/** Draws the timeline that the real store publishes for `dependencies`. */
export function WidgetScenario({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement | null {
  const [timeline, publish] = useState<WidgetTimeline>();
  useEffect(
    () =>
      startWidgetSync(createAppStore(dependencies), {
        ...dependencies,
        widgetPublisher: { publish },
      }),
    [dependencies],
  );
  return timeline ? (
    <WidgetPreview timeline={timeline} nowMs={dependencies.clock.getNowMs()} />
  ) : null;
}
