import type { Session } from "@traslia/shared/contract/auth";
import type { NewCompany } from "@traslia/shared/contract/company";
import { DomainError } from "@traslia/shared/domain/errors";
import type { Dependencies } from "../../dependencies";
import { signIn } from "../auth/sign-in";
import { createCompany } from "./create-company";

export async function signUp(dependencies: Dependencies, company: NewCompany): Promise<Required<Session>> {
  if (!dependencies.config.isSignupEnabled) throw new DomainError("SIGNUP_DISABLED", "SIGNUP_ENABLED is off");
  await createCompany(dependencies, company);
  return signIn(dependencies, {
    companyCode: company.code,
    email: company.adminEmail,
    password: company.adminPassword,
  });
}
