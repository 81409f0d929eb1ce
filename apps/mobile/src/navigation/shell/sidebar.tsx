import { memo, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text, Wordmark } from "@/components/ui";
import { useSessionUser } from "@/store/session-store";
import { colors, sizes, spacing } from "@/theme/tokens";
import { ShellContext, type MenuEntry } from "../screen-definition";
import type { MenuProps } from "./bottom-bar";
import { SidebarItem } from "./sidebar-item";

const ACCOUNT_MENU_ENTRY: MenuEntry = { icon: "person-circle" };

export const Sidebar = memo(function Sidebar({ activeName, onSelect }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const { menuScreens } = use(ShellContext);
  const user = useSessionUser();
  const insets = useSafeAreaInsets();

  function renderItem(name: string, label: string, menu: MenuEntry): ReactNode {
    return (
      <SidebarItem
        key={name}
        name={name}
        label={label}
        menu={menu}
        isActive={name === activeName}
        onSelect={onSelect}
      />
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
      <View style={styles.account}>{renderItem("More", user.name, ACCOUNT_MENU_ENTRY)}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebarWidth, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.border },
  brand: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xl, paddingBottom: spacing.md },
  items: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
  account: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
