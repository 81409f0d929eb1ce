import type { ReactNode } from "react";
import { PasswordLinkForm, type PasswordLinkParams } from "../components/password-link-form";

export default function ResetPasswordScreen(params: PasswordLinkParams): ReactNode {
  return <PasswordLinkForm {...params} purpose="reset" />;
}
