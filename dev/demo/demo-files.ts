import { randomUUID } from "node:crypto";
import type { TenantContext } from "@traslia/api/db/tenant-context";
import { renderPdf } from "@traslia/api/pdf/render-pdf";
import { insertFile } from "@traslia/api/repositories/files";
import type { FilePurpose } from "@traslia/shared/contract/files";

type DemoFile = { purpose: FilePurpose; issuerName: string; title: string; lines: string[] };

/** Stores a one-page PDF and returns its id. */
export async function addDemoFile(context: TenantContext, file: DemoFile): Promise<string> {
  const { purpose, issuerName, title, lines } = file;
  const id = randomUUID();
  const pdf = await renderPdf({
    company: { id: issuerName, name: issuerName, taxId: "B12345674" },
    title,
    content: lines,
  });
  await insertFile(context, { ...pdf, id, purpose, thumbnailUrl: null });
  return id;
}
