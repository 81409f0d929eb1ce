import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing, tones } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { color: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { color: colors.primary, backgroundColor: colors.card, borderColor: colors.borderStrong },
  danger: { color: tones.error.text, backgroundColor: tones.error.fill, borderColor: tones.error.border },
  plain: { color: colors.primary, backgroundColor: "transparent", borderColor: "transparent" },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows only `icon`; `label` remains the accessible name. */
  isIconOnly?: boolean;
  /** Shows `label` as a caption under `icon`. */
  isStacked?: boolean;
  /** For the one dominant action of a driver's card. */
  isLarge?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "secondary",
  icon,
  isIconOnly,
  isStacked,
  isLarge,
  isLoading,
  isDisabled,
  style,
}: Props): ReactNode {
  const { color, ...surface } = VARIANTS[variant];
  const labelVariant = isLarge ? "heading" : "strong";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        surface,
        !isIconOnly && styles.labelled,
        isLarge && styles.large,
        isStacked && styles.stacked,
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      {!isIconOnly && (
        <Text variant={isStacked ? "caption" : labelVariant} color={color} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.control,
    maxWidth: "100%",
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  labelled: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  large: { minHeight: sizes.largeControl },
  stacked: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "column",
    justifyContent: "flex-start",
    gap: spacing.xs,
    paddingHorizontal: 0,
    borderWidth: 0,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
