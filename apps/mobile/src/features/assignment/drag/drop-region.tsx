import { useMemo, useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RegionContext, type Region } from "./drop-targets";

type Props = Pick<Region, "scrollBy"> & { isDisabled?: boolean; children: ReactNode };

/** Wraps a list that holds drop targets. `scrollBy` must keep its identity between renders. */
export function DropRegion({ scrollBy, isDisabled, children }: Props): ReactNode {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const region = useMemo(() => ({ viewRef, scrollBy }), [scrollBy]);
  return (
    <View ref={viewRef} collapsable={false} style={styles.region}>
      <RegionContext value={isDisabled ? null : region}>{children}</RegionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { flex: 1 },
});
