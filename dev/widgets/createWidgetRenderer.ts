import type { WidgetProps } from '../../src/widget/widgetProps';

/** One platform's part of dist/widgetBundles.json. */
export interface WidgetBundle {
  runtime: string;
  layout: string;
  initialProps: WidgetProps;
}

/** A node of the view tree that native code receives. Its props depend on `type`. */
export interface ViewNode {
  type: string;
  props: Record<string, any>;
}

export type RenderWidget = (props: WidgetProps, environment: object) => ViewNode;

/**
 * Loads the runtime and the layout as native code does. The runtime defines globals such as `Text`,
 * so `evaluateScript` must have a global object of its own.
 */
export function createWidgetRenderer(
  { runtime, layout }: WidgetBundle,
  evaluateScript: (source: string) => unknown,
): RenderWidget {
  evaluateScript(runtime);
  evaluateScript(`globalThis.__expoWidgetLayout = (${layout});`);
  return evaluateScript('__expoWidgetRender') as RenderWidget;
}

/** Omits the values of false conditions, as native code does. */
export function getChildNodes(node: ViewNode): ViewNode[] {
  return [node.props.children].flat().filter((child) => child?.type);
}
