import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import type { MenuEntry } from "../screen-definition";
import type { MenuProps } from "./bottom-bar";
import { MenuBadge } from "./menu-badge";
import { MenuIcon } from "./menu-icon";

type Props = Pick<MenuProps, "onSelect"> & { name: string; label: string; menu: MenuEntry; isActive: boolean };

export const SidebarItem = memo(function SidebarItem({ name, label, menu, isActive, onSelect }: Props): ReactNode {
  return (
    <Touchable
      aria-current={isActive && "page"}
      onPress={() => onSelect(name)}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <MenuIcon menu={menu} isActive={isActive} />
      <Text variant="strong" color={isActive ? colors.primary : colors.muted} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <MenuBadge menu={menu} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.md,
  },
  activeItem: { backgroundColor: colors.tint },
  label: { flex: 1 },
});
