import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";

type Props = { icon: IconName; title: string; message?: string; action?: ReactNode };

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <Column style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={28} color={colors.primary} />
      </View>
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color={colors.muted} style={styles.text}>
          {message}
        </Text>
      )}
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  iconCircle: { padding: spacing.lg, backgroundColor: colors.tint, borderRadius: radii.pill },
  text: { maxWidth: 380, textAlign: "center" },
});
