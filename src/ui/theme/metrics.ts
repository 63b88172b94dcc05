export const SPACING = { screen: 16, gap: 12, small: 8, card: 18 } as const;
export const RADII = { card: 28, control: 20, bar: 12 } as const;
export const BORDER_WIDTH = 1.5;
export const MIN_BUTTON_HEIGHT = 64;
export const PRESSED_OPACITY = 0.65;
