import { createContext, use, useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';

export const ScrollIntoViewContext = createContext<((view: ViewInstance) => void) | null>(null);

/** While active, scrolls into view, and again when it or the enclosing ScrollArea is resized. */
export function KeepInView({
  isActive = true,
  ...props
}: ViewProps & { isActive?: boolean }): ReactElement {
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<ViewInstance>(null);
  const [height, setHeight] = useState<number>();

  useEffect(() => {
    if (!isActive) return;
    // Android runs a scroll command before it mounts that frame's layout, so wait one frame.
    const frameId = requestAnimationFrame(() => {
      if (viewRef.current) scrollIntoView?.(viewRef.current);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isActive, height, scrollIntoView]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
