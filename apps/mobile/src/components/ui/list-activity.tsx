import { Activity, useState, type ReactNode } from "react";
import { View } from "react-native";

type Props = { children: ReactNode };

/**
 * Suspends a FlashList while its screen has `display: none`, as covered screens have on the web.
 * The list would measure each row as 0 px high and therefore render all of them.
 */
export function ListActivity({ children }: Props): ReactNode {
  const [isHidden, setHidden] = useState(false);
  return (
    <>
      <View onLayout={({ nativeEvent }) => setHidden(nativeEvent.layout.width === 0)} />
      <Activity mode={isHidden ? "hidden" : "visible"}>{children}</Activity>
    </>
  );
}
