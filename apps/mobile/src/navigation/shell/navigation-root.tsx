import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts } from "@/components/ui";
import { getDependencies } from "@/services/dependencies";
import { colors } from "@/theme/tokens";
import { consumeLaunchUrl } from "../launch-url";
import { clearPendingLink, getPendingLink, storePendingLink } from "../pending-link";
import { MENU_ROUTE_NAME, type ScreenDefinition } from "../screen-definition";
import { isUnusedLink } from "../used-links";

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

function getPathsByName(screens: readonly ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

function isSignedOut(screens: readonly ScreenDefinition[]): boolean {
  return screens.some(({ name }) => name === "SignIn");
}

function createLinking(
  screens: readonly ScreenDefinition[],
): LinkingOptions<{ [MENU_ROUTE_NAME]: NavigatorScreenParams<ParamListBase> }> {
  const menuScreens = screens.filter((screen) => screen.menu);
  const stackPaths = getPathsByName(screens.filter((screen) => !screen.menu));
  const config =
    menuScreens.length > 0
      ? {
          initialRouteName: MENU_ROUTE_NAME as typeof MENU_ROUTE_NAME,
          screens: { [MENU_ROUTE_NAME]: { screens: getPathsByName(menuScreens) }, ...stackPaths },
        }
      : { screens: stackPaths };
  return {
    prefixes: [createURL("/"), getDependencies().serverUrl],
    config,
    getInitialURL: consumeLaunchUrl,
    getStateFromPath(path, options) {
      if (!isUnusedLink(path)) return undefined;
      const state = getStateFromPath(path, options);
      if (state || !isSignedOut(screens)) return state;
      storePendingLink(path);
      const company = new URLSearchParams(path.split("?")[1]).get("company");
      return company ? { routes: [{ name: "SignIn", params: { company } }] } : undefined;
    },
  };
}

type Props = { screens: readonly ScreenDefinition[]; children: ReactNode };

/** Gives each of `screens` its URL and document title. */
export function NavigationRoot({ screens, children }: Props): ReactNode {
  const { t } = useTranslation();
  const linking = useMemo(() => createLinking(screens), [screens]);
  const [initialState] = useState(() => {
    const pendingPath = !isSignedOut(screens) && getPendingLink();
    return pendingPath ? getStateFromPath(pendingPath, linking.config) : undefined;
  });

  function formatTitle(_options: unknown, route?: { name: string }): string {
    const screen = screens.find(({ name }) => name === route?.name);
    return joinParts(screen && t(screen.titleKey), "Traslia");
  }

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      onReady={isSignedOut(screens) ? undefined : clearPendingLink}
      theme={navigationTheme}
      documentTitle={{ formatter: formatTitle }}
    >
      {children}
    </NavigationContainer>
  );
}
