import { randomUUID } from "node:crypto";
import type { TenantContext } from "@traslia/api/db/tenant-context";
import { insertFile } from "@traslia/api/repositories/files";
import { encodeFile } from "@traslia/api/use-cases/files/encode-file";
import { FILE_RULES } from "@traslia/api/use-cases/files/file-rules";
import sharp from "sharp";

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="200" fill="none" stroke-linecap="round">
  <path d="M95 105a85 85 0 0 1 170 0z" fill="#F2A81D"/>
  <path d="M20 135q40-28 80 0t80 0 80 0 80 0M60 178q40 20 80-4t80 0 80 0" stroke="#135C8C" stroke-width="16"/>
</svg>`;

export function drawDemoLogo(): Promise<Buffer> {
  return sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
}

/** Returns the stored file's id. */
export async function addDemoLogo(context: TenantContext): Promise<string> {
  const id = randomUUID();
  const file = { bytes: await drawDemoLogo(), fileName: "logo.png", contentType: "image/png" };
  await insertFile(context, { id, purpose: "logo", ...(await encodeFile(file, FILE_RULES.logo)) });
  return id;
}
