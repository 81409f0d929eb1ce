import { createHash, randomBytes } from "node:crypto";
import { idField } from "@traslia/shared/contract/core/fields";

/** The company id prefix lets the lookup run in that company's tenant transaction. */
export function generateOpaqueToken(companyId: string): string {
  return `${companyId}_${randomBytes(24).toString("hex")}`;
}

export function getTokenCompanyId(token: string): string | undefined {
  return idField.safeParse(token.split("_")[0]).data;
}

export function hashOpaqueToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}
