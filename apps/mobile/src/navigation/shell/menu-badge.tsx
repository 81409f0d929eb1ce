import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "react-native-paper";
import { fonts, spacing, typography } from "@/theme/tokens";
import type { MenuEntry } from "../screen-definition";

const MAX_DISPLAYED_COUNT = 99;

function CountBadge({ useBadgeCount }: Required<Pick<MenuEntry, "useBadgeCount">>): ReactNode {
  const count = useBadgeCount();
  return (
    count > 0 && <Badge style={styles.badge}>{count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}</Badge>
  );
}

type Props = { menu: MenuEntry };

export const MenuBadge = memo(function MenuBadge({ menu }: Props): ReactNode {
  return menu.useBadgeCount && <CountBadge useBadgeCount={menu.useBadgeCount} />;
});

const styles = StyleSheet.create({
  badge: {
    alignSelf: "center",
    paddingHorizontal: spacing.xs + spacing.xxs,
    fontFamily: fonts.bold,
    fontSize: typography.captionStrong.fontSize,
  },
});
