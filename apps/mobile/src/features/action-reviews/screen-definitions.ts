import type { ScreenDefinition } from "@/navigation/screen-definition";
import { ActionReviewsScreen } from "./screens/action-reviews-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    ActionReviews: undefined;
  }
}

export const actionReviewScreens: ScreenDefinition[] = [
  {
    name: "ActionReviews",
    path: "reviews",
    titleKey: "actionReviews.title",
    component: ActionReviewsScreen,
    menu: { icon: "git-compare" },
  },
];
