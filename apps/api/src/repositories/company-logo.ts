import type { TenantContext } from "../db/tenant-context";
import { getFileContent } from "./files";

export async function getCompanyLogo(context: TenantContext): Promise<Uint8Array | null> {
  const { logoFileId } = context.company;
  return logoFileId ? (await getFileContent(context, logoFileId)).bytes : null;
}
