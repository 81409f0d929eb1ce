import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text, Touchable, Wordmark } from "@/components/ui";
import { useSessionUser } from "@/store/session-store";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { ShellContext, type MenuEntry } from "../screen-definition";
import type { MenuProps } from "./bottom-bar";
import { MenuBadge } from "./menu-badge";
import { MenuIcon } from "./menu-icon";

export function Sidebar({ activeName, onSelect }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const { menuScreens } = use(ShellContext);
  const user = useSessionUser();
  const insets = useSafeAreaInsets();

  function renderItem(name: string, label: string, menu: MenuEntry): ReactNode {
    const isActive = name === activeName;
    return (
      <Touchable
        key={name}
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
  }

  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.brand}>
        <Wordmark />
        <Text variant="detail" numberOfLines={2}>
          {user.company.name}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {menuScreens
          .filter(({ name }) => name !== "More")
          .map(({ name, titleKey, menu }) => renderItem(name, t(titleKey), menu))}
      </ScrollView>
      <View style={styles.account}>{renderItem("More", user.name, { icon: "person-circle" })}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebarWidth, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.border },
  brand: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xl, paddingBottom: spacing.md },
  items: { paddingHorizontal: spacing.md, paddingVertical: 2 },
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
  account: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
