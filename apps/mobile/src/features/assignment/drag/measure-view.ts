import type { ComponentRef } from "react";
import type { LayoutRectangle, View } from "react-native";

/** Reports the bounds of `view` in the coordinates of pointer events. */
export function measureView(view: ComponentRef<typeof View>, onMeasure: (bounds: LayoutRectangle) => void): void {
  view.measure((_left, _top, width, height, x, y) => onMeasure({ x, y, width, height }));
}
