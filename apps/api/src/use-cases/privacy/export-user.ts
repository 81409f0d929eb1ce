import type { OutgoingFile } from "@traslia/shared/contract/core/binary";
import type { UserSession } from "../../db/tenant-context";
import { recordAuditEvent } from "../../repositories/audit-log";
import { listUserExportTables } from "../../repositories/privacy/user-data";
import { userRepository } from "../../repositories/users";
import { streamArchive } from "./stream-archive";

export async function exportUser(session: UserSession, userId: string): Promise<OutgoingFile> {
  const { name, tables } = await session.runInTransaction(async (context) => {
    const user = await userRepository.get(context, userId);
    await recordAuditEvent(context, "export_user", user);
    return { name: user.name, tables: await listUserExportTables(context, user) };
  });
  return streamArchive(session, tables, `${name}.zip`);
}
