import { useState, type JSX } from 'react';
import { ScrollView, StyleSheet, Text, View, type ViewStyle } from 'react-native';

import type { WidgetTimeline } from '../../src/ports';
import { buildWidgetProps } from '../../src/widget/buildWidgetProps';
import type { WidgetProps } from '../../src/widget/widgetProps';
import { createWidgetRenderer, type RenderWidget, type WidgetBundle } from './createWidgetRenderer';
import { ViewNodePreview } from './ViewNodePreview';
import { WIDGET_VARIANTS, type WidgetVariant } from './widgetVariants';

// Written by buildWidgetBundles.js. An import statement would fail tsc until that has run.
const WIDGET_BUNDLES: Record<string, WidgetBundle> = require('./dist/widgetBundles.json');

const TINTED_BACKGROUND_COLOR = '#514B46';

function createIframeRenderer(platform: WidgetVariant['platform']): RenderWidget {
  const iframe = document.createElement('iframe');
  iframe.hidden = true;
  document.head.append(iframe);
  const iframeWindow = iframe.contentWindow as Window & typeof globalThis;
  return createWidgetRenderer(WIDGET_BUNDLES[platform]!, (source) => iframeWindow.eval(source));
}

/** Returns the props of the timeline entry that WidgetKit shows at `nowMs`. */
function selectIosProps({ appearance, entries }: WidgetProps, nowMs: number): WidgetProps {
  const dueEntries = entries.filter((entry, index) => index === 0 || entry.timeMs <= nowMs);
  return { appearance, entries: dueEntries.slice(-1) };
}

/** WidgetKit, not the view tree, draws the container background and the content margins. */
function getContainerStyle(
  environment: WidgetVariant['environment'],
  props: WidgetProps,
): ViewStyle {
  if (environment.widgetFamily === 'accessoryRectangular') return { borderRadius: 0 };
  if (!environment.widgetContentMargins) return {};
  const backgroundColor = environment.showsContainerBackground
    ? props.appearance.colors.background
    : TINTED_BACKGROUND_COLOR;
  return { backgroundColor, padding: 16 };
}

interface WidgetPreviewProps {
  timeline: WidgetTimeline;
  nowMs: number;
}

/** Evaluates the real layouts in the runtime of expo-widgets, and draws every variant. */
export function WidgetPreview({ timeline, nowMs }: WidgetPreviewProps): JSX.Element {
  const [renderers] = useState(() => ({
    ios: createIframeRenderer('ios'),
    android: createIframeRenderer('android'),
  }));
  const androidProps = buildWidgetProps(timeline);
  const props = { ios: selectIosProps(androidProps, nowMs), android: androidProps };

  return (
    <ScrollView role="main" tabIndex={0} style={styles.page} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.heading}>
        Widgets, drawn approximately
      </Text>
      {Object.values(WIDGET_VARIANTS).map(({ name, platform, width, height, environment }) => {
        const node = renderers[platform](props[platform], { ...environment, timestamp: nowMs });
        const containerStyle = getContainerStyle(environment, props.ios);
        return (
          <View key={name} style={styles.variant}>
            <Text style={styles.label}>{name}</Text>
            <View style={[styles.widget, { width, height }, containerStyle]}>
              <ViewNodePreview node={node} nowMs={nowMs} />
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: '#3A332E' },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: 18, padding: 24 },
  heading: { width: '100%', color: '#F1E1CC', fontSize: 20, fontWeight: 700 },
  variant: { gap: 6 },
  label: { color: '#F1E1CC', fontSize: 14 },
  widget: { borderRadius: 22, overflow: 'hidden' },
});
