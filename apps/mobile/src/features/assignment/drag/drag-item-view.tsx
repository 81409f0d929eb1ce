import { use, useEffect, useId, useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii } from "@/theme/tokens";
import { isMovableItem, useDragStore, type DragItem } from "./drag-store";
import { RegionContext, registerTarget } from "./drop-targets";

type Props = {
  item: DragItem;
  isSource?: boolean;
  isTarget?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Makes its content draggable, a drop target, or both. It has no effect outside a `DropRegion`. */
export function DragItemView({ item, isSource, isTarget, style, children }: Props): ReactNode {
  const id = useId();
  const enclosingRegion = use(RegionContext);
  const region = isMovableItem(item) ? enclosingRegion : null;
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const isHovered = useDragStore((state) => state.hoveredTarget?.id === id);

  useEffect(
    () => (isTarget && region ? registerTarget({ id, item, region, viewRef }) : undefined),
    [id, item, region, isTarget],
  );

  const markPressed = isSource && region ? () => useDragStore.setState({ pressedItem: item }) : undefined;
  return (
    <View ref={viewRef} collapsable={false} onPointerDown={markPressed} onTouchStart={markPressed} style={style}>
      {children}
      {isHovered && <View style={styles.highlight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.sm,
    borderStyle: "dashed",
  },
});
