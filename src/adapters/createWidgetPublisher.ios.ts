import type { WidgetPublisher } from '../ports';
import { buildWidgetProps } from '../widget/buildWidgetProps';
import { iosWidget } from '../widget/iosWidget';

export function createWidgetPublisher(): WidgetPublisher {
  return {
    publish(timeline) {
      const { appearance, entries } = buildWidgetProps(timeline);
      if (entries.length === 0) {
        // WidgetKit needs at least one timeline entry. updateSnapshot replaces the timeline with one.
        iosWidget.updateSnapshot({ appearance, entries });
        return;
      }
      iosWidget.updateTimeline(
        entries.map((entry) => ({
          date: new Date(entry.timeMs),
          props: { appearance, entries: [entry] },
        })),
      );
    },
  };
}
