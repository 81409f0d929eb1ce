import type { ScreenDefinition } from "@/navigation/screen-definition";
import { InvitationScreen } from "./screens/invitation-screen";
import { SignInScreen } from "./screens/sign-in-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    SignIn: undefined;
    Invitation: { token?: string };
  }
}

export const signInScreens: ScreenDefinition[] = [
  { name: "SignIn", path: "sign-in", titleKey: "auth.signInTitle", component: SignInScreen },
];

/** Screens that a link opens, whether or not someone is signed in. */
export const linkScreens: ScreenDefinition[] = [
  { name: "Invitation", path: "invitation", titleKey: "auth.invitationTitle", component: InvitationScreen },
];
