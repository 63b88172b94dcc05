import { Box, Column, Image, Row, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  openURL,
  padding,
  size,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import { buildWidgetAppearance } from './buildWidgetAppearance';
import type { WidgetEntry, WidgetParent, WidgetProps } from './widgetProps';

/**
 * Babel serializes this function, and the widget provider evaluates it alone: it can refer only
 * to its parameters and to the exports of @expo/ui under their own names.
 * The provider ignores `weight` and spaced arrangements, so widths and gaps are calculated from
 * `environment.widgetSize`. They are integers, as the native modifiers require.
 */
function renderAndroidWidget(props: WidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';

  const MEDIUM_MIN_WIDTH = 260;
  const CAPTIONS_MIN_HEIGHT = 130;
  const MOON_SIZE = 12;
  // The average advance of a bold digit, colon or plus sign, relative to the font size.
  const CHARACTER_WIDTH_RATIO = 0.54;

  const { url, colors, labels } = props.appearance;
  const widgetSize = environment.widgetSize ?? { width: 130, height: 110 };
  const isShort = widgetSize.height < CAPTIONS_MIN_HEIGHT;
  const isMedium = widgetSize.width >= MEDIUM_MIN_WIDTH && !isShort;
  const horizontalPadding = widgetSize.width < 160 ? 10 : 16;
  const contentWidth = Math.floor(widgetSize.width) - 2 * horizontalPadding;

  /** Android has no timeline, so the layout selects the latest entry that is due. */
  function selectEntry(): WidgetEntry | undefined {
    const nowMs = environment.date?.getTime() ?? Date.now();
    const dueEntries = props.entries.filter((entry) => entry.timeMs <= nowMs);
    return dueEntries[dueEntries.length - 1] ?? props.entries[0];
  }

  function renderBoldText(text: string, fontSize: number, color: string): JSX.Element {
    return (
      <Text color={color} maxLines={1} style={{ fontSize, fontWeight: 'bold' }}>
        {text}
      </Text>
    );
  }

  function renderCaption(text: string, fontSize: number): JSX.Element {
    return (
      <Text color={colors.textMuted} maxLines={1} style={{ fontSize }}>
        {text}
      </Text>
    );
  }

  /** Grows with the widget's height. */
  function renderGap(): JSX.Element {
    const gapHeight = Math.floor((widgetSize.height - CAPTIONS_MIN_HEIGHT) / 6);
    return <Spacer modifiers={[height(Math.min(Math.max(gapHeight, 0), 20))]} />;
  }

  /** Overlays the two, so that `start` cannot displace `end` as it would in a Row. */
  function renderStartAndEnd(start: JSX.Element, end: JSX.Element): JSX.Element {
    return (
      <Box contentAlignment="centerStart" modifiers={[fillMaxWidth()]}>
        {start}
        <Box contentAlignment="centerEnd" modifiers={[fillMaxWidth()]}>
          {end}
        </Box>
      </Box>
    );
  }

  function renderName(parent: WidgetParent, fontSize: number): JSX.Element {
    const name = renderBoldText(parent.name, fontSize, parent.color);
    if (!parent.sleep) return name;
    // The moon is drawn over the name's end padding, so a long name cannot displace it.
    return (
      <Box contentAlignment="centerEnd">
        <Box modifiers={[padding(0, 0, MOON_SIZE + 3, 0)]}>{name}</Box>
        <Image
          source={{ uri: 'sleep_widget_moon' }}
          contentDescription={parent.status}
          tint={parent.color}
          modifiers={[size(MOON_SIZE, MOON_SIZE)]}
        />
      </Box>
    );
  }

  function renderSmall(entry: WidgetEntry): JSX.Element {
    const debtLength = entry.parents.reduce((max, { debt }) => Math.max(max, debt.length), 0);
    const fitsLargeFont = debtLength === '0:00'.length && contentWidth >= 125 && !isShort;
    const debtSize = fitsLargeFont ? 28 : 20;
    const debtWidth = Math.ceil(debtLength * debtSize * CHARACTER_WIDTH_RATIO);
    return (
      <Column modifiers={[fillMaxWidth()]}>
        {!isShort && renderCaption(labels.title, 12)}
        {entry.parents.map((parent) => (
          <Column key={parent.name} modifiers={[fillMaxWidth()]}>
            {renderGap()}
            {renderStartAndEnd(
              <Column modifiers={[width(contentWidth - debtWidth - 4)]}>
                {renderName(parent, 15)}
                {renderCaption(parent.sleep?.duration ?? parent.status, 12)}
              </Column>,
              <Column horizontalAlignment="end">
                {renderBoldText(parent.debt, debtSize, colors.text)}
                {parent.debtSuffix && renderCaption(parent.debtSuffix, 11)}
              </Column>,
            )}
          </Column>
        ))}
        {renderGap()}
        {renderCaption(isShort ? `debt ${entry.asOf}` : entry.asOf, 12)}
      </Column>
    );
  }

  function renderMedium(entry: WidgetEntry): JSX.Element {
    const columnWidth = Math.floor(contentWidth / 2);
    const hasDebtSuffix = entry.parents.some((parent) => parent.debtSuffix);
    const debtSize = hasDebtSuffix || widgetSize.height < 160 ? 26 : 38;
    return (
      <Column modifiers={[fillMaxWidth()]}>
        {renderStartAndEnd(renderCaption(labels.title, 12), renderCaption(entry.asOf, 12))}
        {renderGap()}
        <Row>
          {entry.parents.map((parent) => (
            <Column key={parent.name} modifiers={[width(columnWidth), padding(0, 0, 8, 0)]}>
              <Box modifiers={[padding(0, 0, 8, 0)]}>{renderName(parent, 16)}</Box>
              <Row verticalAlignment="center">
                {renderBoldText(parent.debt, debtSize, colors.text)}
                {parent.debtSuffix && (
                  <Text
                    color={colors.textMuted}
                    maxLines={2}
                    style={{ fontSize: 11 }}
                    modifiers={[padding(4, 0, 0, 0)]}
                  >
                    {parent.debtSuffix}
                  </Text>
                )}
              </Row>
              {renderCaption(
                parent.sleep ? `${parent.status} · ${parent.sleep.duration}` : parent.status,
                13,
              )}
            </Column>
          ))}
        </Row>
        {renderGap()}
        <Row>
          {renderBoldText(labels.longerBlock, 14, colors.text)}
          <Spacer modifiers={[width(4)]} />
          {renderBoldText(entry.longerBlock.text, 14, entry.longerBlock.color)}
        </Row>
      </Column>
    );
  }

  function renderSetupPrompt(): JSX.Element {
    return (
      <Column modifiers={[fillMaxWidth()]}>
        {renderCaption(labels.title, 12)}
        {renderGap()}
        {renderBoldText(labels.setupTitle, isMedium ? 20 : 16, colors.text)}
        <Text color={colors.textMuted} maxLines={2} style={{ fontSize: 13 }}>
          {labels.setupHint}
        </Text>
      </Column>
    );
  }

  function renderContent(): JSX.Element {
    const entry = selectEntry();
    if (!entry) return renderSetupPrompt();
    return isMedium ? renderMedium(entry) : renderSmall(entry);
  }

  return (
    <Box
      contentAlignment="centerStart"
      modifiers={[
        fillMaxSize(),
        background(colors.background),
        cornerRadius(24),
        padding(horizontalPadding, 0, horizontalPadding, 0),
        openURL(url),
      ]}
    >
      {renderContent()}
    </Box>
  );
}

export const androidWidget = createWidget<WidgetProps>('SleepWidget', renderAndroidWidget, {
  appearance: buildWidgetAppearance('warmDark'),
  entries: [],
});
