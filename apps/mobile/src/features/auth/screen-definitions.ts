import { lazy } from "react";
import type { ScreenDefinition } from "@/navigation/screen-definition";
import type { PasswordLinkParams } from "./components/password-link-form";
import { SignInScreen } from "./screens/sign-in-screen";
import type { SsoResponse } from "./sso/sso-request";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    SignIn: { company?: string } | undefined;
    ForgotPassword: undefined;
    Signup: undefined;
    Sso: SsoResponse;
    Invitation: PasswordLinkParams;
    ResetPassword: PasswordLinkParams;
    Privacy: undefined;
  }
}

export const signInScreens: ScreenDefinition[] = [
  { name: "SignIn", path: "sign-in", titleKey: "auth.signInTitle", component: SignInScreen },
  {
    name: "ForgotPassword",
    path: "forgot-password",
    titleKey: "auth.resetTitle",
    component: lazy(() => import("./screens/forgot-password-screen")),
  },
  {
    name: "Signup",
    path: "sign-up",
    titleKey: "auth.signupTitle",
    component: lazy(() => import("./screens/signup-screen")),
  },
  { name: "Sso", path: "sso", titleKey: "auth.signInTitle", component: lazy(() => import("./screens/sso-screen")) },
];

/** Screens that a link opens, whether or not someone is signed in. */
export const linkScreens: ScreenDefinition[] = [
  {
    name: "Invitation",
    path: "invitation",
    titleKey: "auth.invitationTitle",
    component: lazy(() => import("./screens/invitation-screen")),
  },
  {
    name: "ResetPassword",
    path: "reset-password",
    titleKey: "auth.resetTitle",
    component: lazy(() => import("./screens/reset-password-screen")),
  },
  {
    name: "Privacy",
    path: "privacy",
    titleKey: "privacy.title",
    component: lazy(() => import("./screens/privacy-screen")),
  },
];
