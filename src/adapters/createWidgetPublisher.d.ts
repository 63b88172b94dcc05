import type { WidgetPublisher } from '../ports';

/** Implemented in createWidgetPublisher.ios.ts and createWidgetPublisher.android.ts. */
export function createWidgetPublisher(): WidgetPublisher;
