import type { TenantContext } from "@traslia/api/db/tenant-context";
import { insertErrorLog } from "@traslia/api/repositories/error-logs";
import { findUserByEmail } from "@traslia/api/repositories/users";
import { DEMO_EMAILS } from "./demo-logins";

export async function loadDemoErrorLogs(context: TenantContext): Promise<void> {
  const actor = await findUserByEmail(context, DEMO_EMAILS.driver);
  await insertErrorLog(
    { ...context, actor: actor! },
    { screen: "Today", message: "GET /services: timeout of 15000ms exceeded" },
  );
}
