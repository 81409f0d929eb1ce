import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type ListRowContent = { title: string; subtitle?: string | null; icon?: IconName; accessory?: ReactNode };

type Props = ListRowContent & { onPress?: () => void };

/** A row of a flush `Card`. */
export function ListRow({ title, subtitle, icon, accessory, onPress }: Props): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row}>
      {icon && <Icon name={icon} color={colors.primary} />}
      <Column gap="none" isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.accessory}>{accessory || (onPress && <Icon name="chevron-forward" size={16} />)}</View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.largeControl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  accessory: { alignItems: "flex-end", gap: spacing.xs, maxWidth: "50%" },
});
