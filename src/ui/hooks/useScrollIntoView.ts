import { createContext, use } from 'react';
import type { ViewInstance } from 'react-native';

type ScrollIntoView = (view: ViewInstance | null) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/**
 * Returns a function that scrolls the enclosing Screen to a view, and keeps that view visible when
 * the keyboard resizes the screen.
 */
export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollIntoViewContext);
}
