import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStyleVariants } from "@/theme/style-variants";
import { radii, spacing, tones, type Tone } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = { label: string; tone: Tone; icon?: IconName };

/** An error always has an icon, because its red is close to the brand colour. */
export function StatusBadge({ label, tone, icon = tone === "error" ? "alert-circle" : undefined }: Props): ReactNode {
  const { text } = tones[tone];
  return (
    <View style={[styles.badge, toneStyles[tone]]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const toneStyles = createStyleVariants(Object.keys(tones) as Tone[], (tone) => ({
  backgroundColor: tones[tone].fill,
  borderColor: tones[tone].border,
}));

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
