import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, shadows, sizes, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";

type Props = {
  title?: string;
  icon?: IconName;
  /** At the end of the tinted header. */
  accessory?: ReactNode;
  /** For rows that span the card's width, such as `ListRow` and `DetailRow`. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ title, icon, accessory, isFlush, style, children }: Props): ReactNode {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Row style={styles.header}>
          {icon && <Icon name={icon} color={colors.primary} />}
          <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      <View style={isFlush ? styles.flushBody : styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    boxShadow: shadows.card,
  },
  header: { minHeight: sizes.control, paddingHorizontal: spacing.lg, backgroundColor: colors.tint },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { gap: spacing.md, padding: spacing.lg },
  // The negative margin hides the first row's top border.
  flushBody: { flexGrow: 1, flexShrink: 1, marginTop: -1 },
});
