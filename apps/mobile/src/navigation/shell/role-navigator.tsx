import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { hasPermission } from "@traslia/shared/domain/permissions";
import { useMemo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { accountScreens } from "@/features/account";
import { AlertHost } from "@/features/alerts";
import { linkScreens } from "@/features/auth";
import { useSessionUser } from "@/store/session-store";
import { DESKTOP_MIN_WIDTH } from "@/theme/screen-frame";
import {
  MENU_ROUTE_NAME,
  ShellContext,
  type MenuScreenDefinition,
  type ScreenDefinition,
  type Shell,
} from "../screen-definition";
import { LiveUpdates } from "./live-updates";
import { MenuNavigator } from "./menu-navigator";
import { NavigationRoot } from "./navigation-root";
import { ScreenHost } from "./screen-host";
import { useListTabOrder } from "./use-list-tab-order";

const DAILY_ITEM_COUNT = 4;
const SIDE_PANEL_OPTIONS: NativeStackNavigationOptions = {
  presentation: "containedTransparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

const Stack = createNativeStackNavigator();

type Props = {
  /** In menu order. The first four menu screens are the daily items of the bottom bar. */
  screens: readonly ScreenDefinition[];
  /** Rendered inside the navigation container, for work that lasts as long as the session. */
  children?: ReactNode;
};

export function RoleNavigator({ screens: roleScreens, children }: Props): ReactNode {
  const { role } = useSessionUser();
  const hasSidebar = useWindowDimensions().width >= DESKTOP_MIN_WIDTH && role !== "driver";
  useListTabOrder();

  const shell = useMemo((): Shell => {
    const screens = [...roleScreens, ...accountScreens, ...linkScreens].filter(
      ({ permission }) => !permission || hasPermission(role, permission),
    );
    const menuScreens = screens.filter((screen): screen is MenuScreenDefinition => screen.menu !== undefined);
    const bottomBarScreens = menuScreens.filter(({ name }, index) => index < DAILY_ITEM_COUNT || name === "More");
    return { screens, menuScreens, bottomBarScreens, hasSidebar };
  }, [roleScreens, role, hasSidebar]);

  return (
    <ShellContext value={shell}>
      <NavigationRoot screens={shell.screens}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={MENU_ROUTE_NAME} component={MenuNavigator} />
          {shell.screens
            .filter((screen) => !screen.menu)
            .map(({ name }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={ScreenHost}
                options={hasSidebar ? SIDE_PANEL_OPTIONS : undefined}
              />
            ))}
        </Stack.Navigator>
        <LiveUpdates />
        <AlertHost />
        {children}
      </NavigationRoot>
    </ShellContext>
  );
}
