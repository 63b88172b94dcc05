import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  widgetURL,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import { buildWidgetAppearance } from './buildWidgetAppearance';
import type { WidgetEntry, WidgetParent, WidgetProps } from './widgetProps';

type FontWeight = 'medium' | 'semibold' | 'bold';

// The native side passes showsContainerBackground, which WidgetEnvironment does not declare.
type IosEnvironment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * Babel serializes this function, and the widget extension evaluates it alone: it can refer only
 * to its parameters and to the exports of @expo/ui under their own names.
 * `props.entries` holds at most the one entry that WidgetKit selected.
 */
function renderIosWidget(props: WidgetProps, environment: IosEnvironment): JSX.Element {
  'widget';

  const { url, colors, labels } = props.appearance;
  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  // The system removes the background on the lock screen, in tinted mode and in StandBy. The theme's
  // text colours are then not legible on what is behind the widget.
  const hasThemeBackground =
    !isLockScreen &&
    environment.widgetRenderingMode === 'fullColor' &&
    environment.showsContainerBackground !== false;

  function createColorModifier(color: string): ModifierConfig {
    if (hasThemeBackground) return foregroundStyle(color);
    const style = color === colors.textMuted ? 'secondary' : 'primary';
    return foregroundStyle({ type: 'hierarchical', style });
  }

  function createTextModifiers(size: number, weight: FontWeight, color: string): ModifierConfig[] {
    return [
      font({ size, weight, design: 'rounded' }),
      monospacedDigit(),
      createColorModifier(color),
      lineLimit(1),
      minimumScaleFactor(0.85),
    ];
  }

  function renderText(text: string, size: number, weight: FontWeight, color: string): JSX.Element {
    return <Text modifiers={createTextModifiers(size, weight, color)}>{text}</Text>;
  }

  /** Keeps its full width, so that the text beside it is truncated instead. */
  function renderFixedText(text: string, size: number, weight: FontWeight): JSX.Element {
    const modifiers = createTextModifiers(size, weight, colors.text).concat(fixedSize());
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderCaption(text: string, size: number): JSX.Element {
    return renderText(text, size, 'medium', colors.textMuted);
  }

  function renderName(parent: WidgetParent, size: number): JSX.Element {
    return (
      <HStack spacing={3}>
        {renderText(parent.name, size, 'bold', parent.color)}
        {parent.sleep && (
          <Image
            systemName="moon.fill"
            size={size - 4}
            modifiers={[createColorModifier(parent.color)]}
          />
        )}
      </HStack>
    );
  }

  function renderDuration(
    sleep: NonNullable<WidgetParent['sleep']>,
    entry: WidgetEntry,
    dateStyle: 'timer' | 'relative',
    size: number,
  ): JSX.Element {
    // A live text would count down to a start in the future, as after the clock was set back.
    if (sleep.startMs > entry.timeMs) return renderCaption(sleep.duration, size);
    return (
      <Text
        date={new Date(sleep.startMs)}
        dateStyle={dateStyle}
        modifiers={createTextModifiers(size, 'medium', colors.textMuted)}
      />
    );
  }

  function createParentModifiers(parent: WidgetParent): ModifierConfig[] {
    return [
      frame({ maxWidth: Infinity, alignment: 'leading' }),
      accessibilityElement('ignore'),
      accessibilityLabel(parent.accessibilityLabel),
    ];
  }

  function renderSmall(entry: WidgetEntry): JSX.Element {
    const hasWideDebt = entry.parents.some((parent) => parent.debt.length > '0:00'.length);
    return (
      <VStack alignment="leading" spacing={0}>
        {renderCaption(labels.title, 12)}
        {entry.parents.map((parent) => (
          <HStack
            key={parent.name}
            spacing={0}
            modifiers={createParentModifiers(parent).concat(frame({ maxHeight: Infinity }))}
          >
            <VStack
              alignment="leading"
              spacing={0}
              modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
            >
              {renderName(parent, 15)}
              {parent.sleep
                ? renderDuration(parent.sleep, entry, 'timer', 12)
                : renderCaption(parent.status, 12)}
            </VStack>
            <VStack
              alignment="trailing"
              spacing={0}
              modifiers={[fixedSize(), padding({ leading: 4 })]}
            >
              {renderText(parent.debt, hasWideDebt ? 20 : 28, 'bold', colors.text)}
              {parent.debtSuffix && renderCaption(parent.debtSuffix, 11)}
            </VStack>
          </HStack>
        ))}
        {renderCaption(entry.asOf, 12)}
      </VStack>
    );
  }

  function renderMedium(entry: WidgetEntry): JSX.Element {
    const hasDebtSuffix = entry.parents.some((parent) => parent.debtSuffix);
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack>
          {renderCaption(labels.title, 12)}
          <Spacer />
          {renderCaption(entry.asOf, 12)}
        </HStack>
        <Spacer minLength={0} />
        <HStack alignment="top" spacing={12}>
          {entry.parents.map((parent) => (
            <VStack
              key={parent.name}
              alignment="leading"
              spacing={0}
              modifiers={createParentModifiers(parent)}
            >
              {renderName(parent, 16)}
              <HStack alignment="firstTextBaseline" spacing={4}>
                {renderFixedText(parent.debt, hasDebtSuffix ? 26 : 38, 'bold')}
                {parent.debtSuffix && renderCaption(parent.debtSuffix, 11)}
              </HStack>
              <HStack spacing={3}>
                {renderCaption(parent.sleep ? `${parent.status} ·` : parent.status, 13)}
                {parent.sleep && renderDuration(parent.sleep, entry, 'relative', 13)}
              </HStack>
            </VStack>
          ))}
        </HStack>
        <Spacer minLength={0} />
        <HStack spacing={4} modifiers={[accessibilityElement('combine')]}>
          {renderFixedText(labels.longerBlock, 15, 'semibold')}
          {renderText(entry.longerBlock.text, 15, 'semibold', entry.longerBlock.color)}
        </HStack>
      </VStack>
    );
  }

  function renderLockScreen(entry: WidgetEntry): JSX.Element {
    return (
      <VStack alignment="leading" spacing={1}>
        {entry.parents.map((parent) => (
          <HStack key={parent.name} spacing={0} modifiers={createParentModifiers(parent)}>
            {renderName(parent, 15)}
            <Spacer minLength={4} />
            <HStack alignment="firstTextBaseline" spacing={3} modifiers={[fixedSize()]}>
              {renderText(parent.debt, 15, 'bold', colors.text)}
              {parent.debtSuffix && renderCaption(parent.debtSuffix, 11)}
            </HStack>
          </HStack>
        ))}
        {renderCaption(`debt ${entry.asOf}`, 12)}
      </VStack>
    );
  }

  function renderSetupPrompt(): JSX.Element {
    return (
      <VStack alignment="leading" spacing={2}>
        {renderCaption(labels.title, 12)}
        {!isLockScreen && <Spacer minLength={0} />}
        {renderText(labels.setupTitle, 17, 'bold', colors.text)}
        {renderCaption(labels.setupHint, 12)}
      </VStack>
    );
  }

  function renderContent(): JSX.Element {
    const entry = props.entries[0];
    if (!entry) return renderSetupPrompt();
    if (isLockScreen) return renderLockScreen(entry);
    return environment.widgetFamily === 'systemMedium' ? renderMedium(entry) : renderSmall(entry);
  }

  const rootModifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' })];
  // iOS 16 has neither content margins nor container backgrounds.
  if (!isLockScreen && !environment.widgetContentMargins) {
    rootModifiers.push(padding({ all: 16 }), background(colors.background));
  }
  rootModifiers.push(containerBackground(colors.background, 'widget'), widgetURL(url));

  return <VStack modifiers={rootModifiers}>{renderContent()}</VStack>;
}

export const iosWidget = createWidget<WidgetProps>('SleepWidget', renderIosWidget, {
  appearance: buildWidgetAppearance('warmDark'),
  entries: [],
});
