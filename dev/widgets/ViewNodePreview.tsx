import Moon from 'lucide-react-native/icons/moon';
import type { JSX } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';

import { formatDuration } from '../../src/domain/formatDuration';
import { floorToMinutes } from '../../src/domain/timeRange';
import { getChildNodes, type ViewNode } from './createWidgetRenderer';

type Style = ViewStyle & TextStyle;

const SYSTEM_COLORS: Record<string, string> = { primary: '#F5F2EF', secondary: '#D2CCC6' };
const IOS_LINE_HEIGHT = 1.19;
const ANDROID_LINE_HEIGHT = 1.33;
const ROW_TYPES = ['HStackView', 'RowView'];
const ALIGNMENTS: Record<string, ViewStyle['alignItems']> = {
  leading: 'flex-start',
  top: 'flex-start',
  trailing: 'flex-end',
  end: 'flex-end',
  center: 'center',
  firstTextBaseline: 'baseline',
  centerStart: 'flex-start',
  centerEnd: 'flex-end',
};

/** Approximates a SwiftUI or Compose modifier with flexbox. Returns no style for the others. */
function convertModifier(modifier: ViewNode['props'], isInRow: boolean): Style {
  switch (modifier.$type) {
    case 'font':
      return {
        fontSize: modifier.size,
        lineHeight: modifier.size * IOS_LINE_HEIGHT,
        fontWeight: modifier.weight === 'medium' ? 500 : 700,
      };
    case 'foregroundStyle':
      return { color: modifier.style.color ?? SYSTEM_COLORS[modifier.style.hierarchical] };
    case 'background':
      return { backgroundColor: modifier.color };
    case 'frame':
      if (isInRow || modifier.maxHeight)
        return { flex: 1, alignSelf: isInRow ? 'auto' : 'stretch' };
      return { alignSelf: 'stretch' };
    case 'fixedSize':
      return { flexShrink: 0 };
    case 'padding':
      return { paddingStart: modifier.start ?? modifier.leading, paddingEnd: modifier.end };
    case 'fillMaxSize':
      return { flex: 1 };
    case 'fillMaxWidth':
      return { width: '100%' };
    case 'width':
      return { width: modifier.width, flexShrink: 0 };
    case 'height':
      return { height: modifier.height };
    default:
      return {};
  }
}

function getContainerStyle({ type, props }: ViewNode): Style {
  const alignment = props.alignment ?? props.horizontalAlignment ?? props.verticalAlignment;
  switch (type) {
    case 'HStackView':
      return { flexDirection: 'row', alignItems: ALIGNMENTS[alignment ?? 'center'] };
    case 'VStackView':
      return { alignItems: ALIGNMENTS[alignment], justifyContent: 'center' };
    case 'RowView':
      return { flexDirection: 'row', alignItems: ALIGNMENTS[alignment ?? 'top'] };
    case 'BoxView':
      return { justifyContent: 'center', alignItems: ALIGNMENTS[props.contentAlignment] };
    default:
      return { alignItems: ALIGNMENTS[alignment ?? 'leading'] };
  }
}

/** A SwiftUI stack takes the space that a spacer or flexible frame inside it asks for. */
function isFlexible(node: ViewNode): boolean {
  const hasFrame = node.props.modifiers?.some(({ $type }: ViewNode['props']) => $type === 'frame');
  return (node.type === 'SpacerView' && !node.props.modifiers) || Boolean(hasFrame);
}

interface ViewNodePreviewProps {
  node: ViewNode;
  nowMs: number;
  parentType?: string;
  index?: number;
}

/** Draws stacks, text and colours only. Fonts, images and text scaling differ on a phone. */
export function ViewNodePreview({
  node,
  nowMs,
  parentType = '',
  index = 0,
}: ViewNodePreviewProps): JSX.Element {
  const { type, props } = node;
  const isInRow = ROW_TYPES.includes(parentType);
  const style: Style = StyleSheet.flatten([
    // An Android row gives its first child all the width that the child asks for.
    { flexShrink: isInRow && (parentType === 'HStackView' || index > 0) ? 1 : 0, maxWidth: '100%' },
    // A Box draws its children over each other.
    parentType === 'BoxView' && index > 0 ? { position: 'absolute' } : {},
    ...(props.modifiers ?? []).map((modifier: object) => convertModifier(modifier, isInRow)),
  ]);

  if (type === 'TextView') {
    const { color, fontSize, fontWeight, maxLines = 1, text, date } = props;
    const lineHeight = fontSize && fontSize * ANDROID_LINE_HEIGHT;
    return (
      <Text numberOfLines={maxLines} style={[{ color, fontSize, fontWeight, lineHeight }, style]}>
        {text ?? formatDuration(floorToMinutes(nowMs - date))}
      </Text>
    );
  }
  if (type === 'ImageView') {
    const color = props.tint ?? style.color;
    return (
      <View aria-hidden style={{ position: style.position }}>
        <Moon size={12} color={color} fill={color} />
      </View>
    );
  }
  if (type === 'SpacerView') {
    return <View style={isFlexible(node) ? { flex: 1, minWidth: props.minLength } : style} />;
  }

  const childNodes = getChildNodes(node);
  const hasFlexibleChild = childNodes.some(isFlexible);
  const flexibleStyle: Style = { alignSelf: 'stretch', flexGrow: type === 'VStackView' ? 1 : 0 };
  return (
    <View
      style={[
        getContainerStyle(node),
        { gap: props.spacing },
        hasFlexibleChild && flexibleStyle,
        style,
      ]}
    >
      {childNodes.map((child, childIndex) => (
        <ViewNodePreview
          key={childIndex}
          node={child}
          nowMs={nowMs}
          parentType={type}
          index={childIndex}
        />
      ))}
    </View>
  );
}
