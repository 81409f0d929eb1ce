import { useEffect, useRef } from "react";
import { GestureStateManager, PointerType, usePanGesture, type PanGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { useBrowserEvent } from "@/hooks/use-browser-event";
import { useDragStore, type DragItem } from "./drag-store";
import { findTarget, measureTargets, scrollNearEdge, type Point } from "./drop-targets";

const LONG_PRESS_MS = 250;
const MOVEMENT_THRESHOLD = 8;
const MEASURE_INTERVAL_MS = 60;

function updateHoveredTarget(point: Point): void {
  const { draggedItem, hoveredTarget } = useDragStore.getState();
  const target = (draggedItem && findTarget(draggedItem, point)) ?? null;
  if (target !== hoveredTarget) useDragStore.setState({ hoveredTarget: target });
}

/**
 * One gesture serves every source in its area. A mouse drags as soon as it moves.
 * A finger drags after a long press, so that a swipe still scrolls.
 */
export function useDragGesture(
  pointer: SharedValue<Point>,
  onDrop: (source: DragItem, target: DragItem) => void,
): PanGesture {
  const isDragging = useDragStore((state) => state.draggedItem !== null);
  const longPressTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasDraggedRef = useRef(false);

  // Lists scroll during a drag, which moves the targets.
  useEffect(() => {
    if (!isDragging) return undefined;
    const intervalId = setInterval(() => {
      updateHoveredTarget(pointer.get());
      scrollNearEdge(pointer.get());
      measureTargets();
    }, MEASURE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isDragging, pointer]);

  // A browser would scroll under a dragging finger, and click the source when a drag ends.
  useBrowserEvent("touchmove", (event) => hasDraggedRef.current && event.cancelable && event.preventDefault());
  useBrowserEvent("contextmenu", (event) => event.preventDefault(), isDragging);
  useBrowserEvent("pointerdown", () => (hasDraggedRef.current = false));
  useBrowserEvent("click", (event) => hasDraggedRef.current && event.detail > 0 && event.stopPropagation());

  return usePanGesture({
    runOnJS: true,
    manualActivation: true,
    onTouchesDown({ handlerTag, pointerType, allTouches: [touch] }) {
      if (touch) pointer.set({ x: touch.absoluteX, y: touch.absoluteY });
      if (pointerType === PointerType.MOUSE) return;
      clearTimeout(longPressTimerRef.current);
      longPressTimerRef.current = setTimeout(
        () => useDragStore.getState().pressedItem && GestureStateManager.activate(handlerTag),
        LONG_PRESS_MS,
      );
    },
    onTouchesMove({ handlerTag, pointerType, allTouches: [touch] }) {
      const { pressedItem, draggedItem } = useDragStore.getState();
      const { x, y } = pointer.get();
      if (draggedItem || !touch || Math.hypot(touch.absoluteX - x, touch.absoluteY - y) < MOVEMENT_THRESHOLD) return;
      if (pressedItem && pointerType === PointerType.MOUSE) GestureStateManager.activate(handlerTag);
      else GestureStateManager.fail(handlerTag);
    },
    onActivate() {
      hasDraggedRef.current = true;
      measureTargets();
      useDragStore.setState(({ pressedItem }) => ({ draggedItem: pressedItem }));
    },
    onUpdate({ absoluteX: x, absoluteY: y }) {
      pointer.set({ x, y });
      updateHoveredTarget({ x, y });
    },
    onFinalize({ canceled }) {
      const { draggedItem, hoveredTarget } = useDragStore.getState();
      clearTimeout(longPressTimerRef.current);
      useDragStore.setState(useDragStore.getInitialState());
      if (!canceled && draggedItem && hoveredTarget) onDrop(draggedItem, hoveredTarget.item);
    },
  });
}
