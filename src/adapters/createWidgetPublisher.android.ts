import type { WidgetPublisher } from '../ports';
import { androidWidget } from '../widget/androidWidget';
import { buildWidgetProps } from '../widget/buildWidgetProps';

export function createWidgetPublisher(): WidgetPublisher {
  return {
    publish(timeline) {
      // updateTimeline does nothing on Android, so the props hold every entry.
      androidWidget.updateSnapshot(buildWidgetProps(timeline));
    },
  };
}
