import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { linkScreens, signInScreens } from "@/features/auth";
import { ShellContext, type Shell } from "./screen-definition";
import { NavigationRoot } from "./shell/navigation-root";
import { ScreenHost } from "./shell/screen-host";

const shell: Shell = {
  screens: [...signInScreens, ...linkScreens],
  menuScreens: [],
  bottomBarScreens: [],
  hasSidebar: false,
};

const Stack = createNativeStackNavigator();

export function AuthNavigator(): ReactNode {
  return (
    <ShellContext value={shell}>
      <NavigationRoot screens={shell.screens}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {shell.screens.map(({ name }) => (
            <Stack.Screen key={name} name={name} component={ScreenHost} />
          ))}
        </Stack.Navigator>
      </NavigationRoot>
    </ShellContext>
  );
}
