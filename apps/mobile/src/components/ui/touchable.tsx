import type { ComponentProps, ReactNode } from "react";
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

type Props = Omit<ComponentProps<typeof Pressable>, "style"> & {
  style?: StyleProp<ViewStyle>;
  "aria-current"?: "page" | "date" | false;
};

/** A button without a look of its own, which dims while hovered, pressed or disabled. */
export function Touchable({ style, ...props }: Props): ReactNode {
  // react-native-web activates only role="button" with Space.
  const pressOnSpace: Props["onKeyDown"] = (event) => {
    if (event.nativeEvent.key !== " ") return;
    event.preventDefault();
    (event.currentTarget as unknown as HTMLElement).click();
  };
  const isWebToggle = Platform.OS === "web" && (props.role === "checkbox" || props.role === "radio");

  return (
    <Pressable
      role="button"
      // iOS and Android have no `aria-current`.
      aria-selected={Platform.OS !== "web" && props["aria-current"] ? true : undefined}
      onKeyDown={isWebToggle ? pressOnSpace : undefined}
      {...props}
      style={(state) => [
        style,
        "hovered" in state && state.hovered === true && styles.hovered,
        (state.pressed || props.disabled === true) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: "brightness(0.97)" },
  dimmed: { opacity: 0.6 },
});
