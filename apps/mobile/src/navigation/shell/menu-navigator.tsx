import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useRoute } from "@react-navigation/native";
import { createContext, use, type ReactNode } from "react";
import { Platform } from "react-native";
import { ShellContext } from "../screen-definition";
import { MenuBar } from "./menu-bar";
import { ScreenHost } from "./screen-host";

/** A browser's Back revisits every page. Android's Back visits each page once, then closes the app. */
const BACK_BEHAVIOR = Platform.OS === "web" ? "fullHistory" : "history";

const Tabs = createBottomTabNavigator();

/** The selected page's route key. `useNavigationState` misses a selection made through the parent stack's params. */
const SelectedKeyContext = createContext<string | undefined>(undefined);

export function MenuNavigator(): ReactNode {
  const { menuScreens, hasSidebar } = use(ShellContext);
  return (
    <Tabs.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? "left" : "bottom" }}
      layout={({ state, children }) => (
        <SelectedKeyContext value={state.routes[state.index]?.key}>{children}</SelectedKeyContext>
      )}
      tabBar={(props) => <MenuBar {...props} />}
    >
      {menuScreens.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={MenuPage} />
      ))}
    </Tabs.Navigator>
  );
}

/** Only the selected page is mounted, so that the others neither refetch nor take keyboard focus. */
function MenuPage(): ReactNode {
  const { key } = useRoute();
  return use(SelectedKeyContext) === key && <ScreenHost />;
}
