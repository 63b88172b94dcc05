import { getChildNodes } from '../../dev/widgets/createWidgetRenderer';

export function collectNodes(node) {
  return [node, ...getChildNodes(node).flatMap(collectNodes)];
}

export function collectModifiers(tree) {
  return collectNodes(tree).flatMap((node) => node.props.modifiers ?? []);
}

/** In drawing order. The asleep marker is "[moon]", and a live duration "[since <ISO time>]". */
export function collectTexts(tree) {
  return collectNodes(tree).flatMap(({ type, props }) => {
    if (type === 'ImageView') return ['[moon]'];
    if (type !== 'TextView') return [];
    return [props.text ?? `[since ${new Date(props.date).toISOString()}]`];
  });
}

/** Returns the displayed debts of parent A and parent B. "+0:45" gives -45. */
export function parseDebtMinutes(tree) {
  return collectTexts(tree).flatMap((text) => {
    const match = /^(\+?)(\d+):(\d\d)$/.exec(text);
    if (!match) return [];
    const [, plusSign, hours, minutes] = match;
    return [(plusSign ? -1 : 1) * (Number(hours) * 60 + Number(minutes))];
  });
}

export function collectColors(tree) {
  return new Set(JSON.stringify(tree).match(/#[0-9A-F]{6}/g));
}
