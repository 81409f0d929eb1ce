import type { Tenant } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useSetParams } from "@/navigation/use-set-params";
import { useSessionStore } from "@/store/session-store";
import { CompanyCodeForm } from "../components/company-code-form";
import { CredentialsForm } from "../components/credentials-form";

type Props = { company?: string };

export function SignInScreen({ company }: Props): ReactNode {
  const tenant = useSessionStore((state) => state.tenant);
  const setParams = useSetParams<Props>();

  function selectTenant(selectedTenant: Tenant): void {
    useSessionStore.setState({ tenant: selectedTenant });
    setParams({ company: undefined });
  }

  if (tenant && (!company || company.toUpperCase() === tenant.code)) return <CredentialsForm tenant={tenant} />;
  return <CompanyCodeForm key={company} defaultCode={company} onSelect={selectTenant} />;
}
