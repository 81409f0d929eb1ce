import { startTransition, useCallback, useRef, useState, type ComponentRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

/** The range moves in steps of this size and extends one step beyond the viewport. */
const STEP = 110;

type VisibleRange = {
  isVisible: (start: number, length: number) => boolean;
  scrollTo: (offset: number) => void;
  scrollBy: (distance: number) => void;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };
};

/** Tracks which part of a scroll view's content is near the viewport along `axis`, so that only that part renders. */
export function useVisibleRange(axis: "x" | "y", onScroll?: (offset: number) => void): VisibleRange {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetRef = useRef(0);
  const [rangeStart, setRangeStart] = useState(0);
  const [viewportLength, setViewportLength] = useState(0);

  const trackOffset = useCallback((offset: number) => {
    offsetRef.current = offset;
    startTransition(() => setRangeStart(Math.round(offset / STEP) * STEP));
  }, []);
  const scrollTo = useCallback(
    (offset: number) => ref.current?.scrollTo({ [axis]: Math.max(offset, 0), animated: false }),
    [axis],
  );
  const scrollBy = useCallback((distance: number) => scrollTo(offsetRef.current + distance), [scrollTo]);
  const isVisible = useCallback(
    (start: number, length: number) => start + length > rangeStart - STEP && start < rangeStart + viewportLength + STEP,
    [rangeStart, viewportLength],
  );

  return {
    scrollTo,
    scrollBy,
    isVisible,
    scrollViewProps: {
      ref,
      horizontal: axis === "x",
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent: { layout } }) => setViewportLength(axis === "x" ? layout.width : layout.height),
      onScroll({ nativeEvent: { contentOffset } }) {
        trackOffset(contentOffset[axis]);
        onScroll?.(contentOffset[axis]);
      },
    },
  };
}
