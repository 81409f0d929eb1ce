import { memo, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text, Touchable } from "@/components/ui";
import { colors, radii, shadows, spacing } from "@/theme/tokens";
import { ShellContext } from "../screen-definition";
import { MenuBadge } from "./menu-badge";
import { MenuIcon } from "./menu-icon";

export type MenuProps = { activeName: string | undefined; onSelect: (name: string) => void };

export const BottomBar = memo(function BottomBar({ activeName, onSelect }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const { bottomBarScreens } = use(ShellContext);
  const insets = useSafeAreaInsets();
  const activeScreen = bottomBarScreens.find(({ name }) => name === activeName) ?? bottomBarScreens.at(-1);

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {bottomBarScreens.map(({ name, titleKey, menu }) => {
        const isActive = name === activeScreen?.name;
        return (
          <Touchable key={name} aria-current={isActive && "page"} onPress={() => onSelect(name)} style={styles.item}>
            <MenuIcon menu={menu} isActive={isActive} />
            <Text
              color={isActive ? colors.primary : colors.muted}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              variant="tab"
            >
              {t(titleKey)}
            </Text>
            <View style={styles.badge}>
              <MenuBadge menu={menu} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    boxShadow: shadows.card,
  },
  item: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  badge: { position: "absolute", top: spacing.xs, left: "55%" },
});
