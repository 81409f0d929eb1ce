import { useAlertCount } from "@/features/alerts";
import type { ScreenDefinition } from "@/navigation/screen-definition";
import { MoreScreen } from "./screens/more-screen";

export const accountScreens: ScreenDefinition[] = [
  {
    name: "More",
    path: "more",
    titleKey: "account.more",
    component: MoreScreen,
    menu: { icon: "menu", useBadgeCount: useAlertCount },
  },
];
