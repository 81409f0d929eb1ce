import type { ReactNode } from "react";
import { useSessionStore } from "@/store/session-store";
import { CompanyCodeForm } from "../components/company-code-form";
import { CredentialsForm } from "../components/credentials-form";

export function SignInScreen(): ReactNode {
  const tenant = useSessionStore((state) => state.tenant);
  return tenant ? <CredentialsForm tenant={tenant} /> : <CompanyCodeForm />;
}
