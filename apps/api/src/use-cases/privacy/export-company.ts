import type { OutgoingFile } from "@traslia/shared/contract/core/binary";
import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { getToday, type UserContext } from "../../db/tenant-context";
import { createTenantSession } from "../../db/tenant-session";
import type { Dependencies } from "../../dependencies";
import { recordAuditEvent } from "../../repositories/audit-log";
import { consumeLinkToken, createInvalidLinkError, insertLinkToken } from "../../repositories/link-tokens";
import { listExportTables } from "../../repositories/privacy/export-tables";
import { runInTokenTransaction } from "../auth/run-in-token-transaction";
import { streamArchive } from "./stream-archive";

const LINK_LIFETIME_MS = 2 * MINUTE_MS;

/** A link lets the browser write the download to disk. A request with a bearer token would hold it in memory. */
export async function createExportLink(context: UserContext): Promise<{ url: string }> {
  const expiresAt = addMilliseconds(context.now, LINK_LIFETIME_MS);
  const token = await insertLinkToken(context, { purpose: "company_export", subjectId: context.actor.id, expiresAt });
  await recordAuditEvent(context, "export_company");
  return {
    url: `${context.dependencies.config.apiUrl}${API_BASE_PATH}${privacyEndpoints.downloadExport.path}?token=${token}`,
  };
}

export async function exportCompany(dependencies: Dependencies, token: string): Promise<OutgoingFile> {
  const tokenScope = { token, invalidTokenError: createInvalidLinkError() };
  const { company, today, tables } = await runInTokenTransaction(dependencies, tokenScope, async (context) => {
    await consumeLinkToken(context, "company_export", token);
    return { company: context.company, today: getToday(context), tables: await listExportTables(context) };
  });
  const session = createTenantSession(dependencies, company.id);
  return streamArchive(session, tables, `traslia-${company.code}-${today}.zip`);
}
