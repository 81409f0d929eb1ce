import { authEndpoints } from "@traslia/shared/contract/auth";
import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { DomainError } from "@traslia/shared/domain/errors";
import { FAKE_COMPANY, FAKE_SESSIONS } from "./fake-sessions";
import type { Fields } from "./fake-store";

/** Any password signs in `<role>@fake.example` with that role's fixed tokens. */
export function handlePublicRequest(endpoint: Endpoint, input: Fields): unknown {
  if (endpoint === authEndpoints.logout) return null;
  if (endpoint === authEndpoints.getOptions) return { signupEnabled: false, mailEnabled: false };
  if (endpoint === authEndpoints.getTenant) {
    if (input.code !== FAKE_COMPANY.code)
      throw new DomainError("UNKNOWN_COMPANY_CODE", `No company has code ${input.code}`);
    return { ...FAKE_COMPANY, ssoEnabled: false };
  }

  const session = Object.values(FAKE_SESSIONS).find(
    ({ user, refreshToken }) => user.email === input.email || refreshToken === input.refreshToken,
  );
  if (!session) throw new DomainError("INVALID_CREDENTIALS", "email or refreshToken matches no fake session");
  return session;
}
