import { StackActions, useNavigation } from "@react-navigation/native";
import { use, useCallback } from "react";
import { MENU_ROUTE_NAME, ShellContext, type ScreenName, type ScreenParams } from "./screen-definition";

type OpenScreen = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name] ? [params?: ScreenParams[Name]] : [params: ScreenParams[Name]]
) => void;

/** Opens any screen of the current role. With `replace`, a screen outside the menu replaces the current one. */
export function useOpenScreen(mode: "push" | "replace" = "push"): OpenScreen {
  const navigation = useNavigation();
  const { menuScreens } = use(ShellContext);
  return useCallback<OpenScreen>(
    (name, ...[params]) => {
      const isMenuScreen = menuScreens.some((screen) => screen.name === name);
      navigation.dispatch(
        isMenuScreen ? StackActions.popTo(MENU_ROUTE_NAME, { screen: name, params }) : StackActions[mode](name, params),
      );
    },
    [navigation, menuScreens, mode],
  );
}
