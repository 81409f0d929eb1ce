import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radii, spacing, tones, type Tone } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";

const ICON_BY_TONE: Partial<Record<Tone, IconName>> = {
  error: "alert-circle",
  warning: "warning",
  success: "checkmark-circle",
};

type Props = { message: string; tone: Tone; icon?: IconName; action?: ReactNode };

export function Notice({
  message,
  tone,
  icon = ICON_BY_TONE[tone] ?? "information-circle-outline",
  action,
}: Props): ReactNode {
  const { text, fill, border } = tones[tone];
  return (
    <Row
      role={tone === "error" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="label" color={text} style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderWidth: 1, borderRadius: radii.sm },
  message: { flex: 1, paddingVertical: spacing.xs },
});
