import type { LayoutRectangle } from "react-native";

/** react-native-web's `measure` reads the offsets of every ancestor twice, which is too slow during a drag. */
export function measureView(view: Element, onMeasure: (bounds: LayoutRectangle) => void): void {
  onMeasure(view.getBoundingClientRect());
}
