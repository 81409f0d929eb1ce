import { useAlertCount } from "@/features/alerts";
import type { ScreenDefinition } from "@/navigation/screen-definition";
import { MoreScreen } from "./screens/more-screen";
import { PasswordScreen } from "./screens/password-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Password: undefined;
  }
}

export const accountScreens: ScreenDefinition[] = [
  {
    name: "More",
    path: "more",
    titleKey: "account.more",
    component: MoreScreen,
    menu: { icon: "menu", useBadgeCount: useAlertCount },
  },
  { name: "Password", path: "account/password", titleKey: "account.changePassword", component: PasswordScreen },
];
