import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { and, eq } from "drizzle-orm";
import { users, type UserRow } from "../db/schema/users";
import type { TenantContext } from "../db/tenant-context";
import { agencyRepository } from "./customers";
import { IS_NOT_ERASED, userRepository } from "./users";

export async function listAgencyUsers(
  context: TenantContext,
  agencyId: string,
  query: PageQuery,
): Promise<Page<UserRow>> {
  const agency = await agencyRepository.get(context, agencyId);
  return userRepository.list(context, query, and(eq(users.agencyId, agency.id), IS_NOT_ERASED));
}
