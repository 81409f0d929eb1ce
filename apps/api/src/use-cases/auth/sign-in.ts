import type { Session } from "@traslia/shared/contract/auth";
import { DomainError } from "@traslia/shared/domain/errors";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { findCompanyByCode } from "../../repositories/cross-tenant";
import { findUserByEmail, userRepository } from "../../repositories/users";
import { issueTokens } from "./issue-tokens";

type Credentials = { companyCode: string; email: string; password: string };

function createCredentialsError(): DomainError {
  return new DomainError("INVALID_CREDENTIALS", "companyCode, email or password is incorrect");
}

/** The password is verified between two transactions, so that hashing holds no database connection. */
export async function signIn(
  dependencies: Dependencies,
  { companyCode, email, password }: Credentials,
): Promise<Required<Session>> {
  const company = await findCompanyByCode(dependencies.pool, companyCode);
  const user =
    company &&
    (await runInTenantTransaction(dependencies, { companyId: company.id }, (context) =>
      findUserByEmail(context, email),
    ));

  const isPasswordValid = await dependencies.passwordHasher.verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw createCredentialsError();

  return runInTenantTransaction(dependencies, { companyId: user.companyId }, async (context) => {
    // A password change or deactivation during the verification has revoked only the sessions that existed then.
    const currentUser = await userRepository.lock(context, user.id);
    if (!currentUser.active || currentUser.passwordHash !== user.passwordHash) throw createCredentialsError();
    return issueTokens(context, currentUser);
  });
}
