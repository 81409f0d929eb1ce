import { hash, hkdfSync, randomBytes } from "node:crypto";
import { idField } from "@traslia/shared/contract/core/fields";

/** The company id prefix lets the lookup run in that company's tenant transaction. */
export function generateOpaqueToken(companyId: string): string {
  return `${companyId}_${randomBytes(24).toString("hex")}`;
}

/** Like `generateOpaqueToken`, but reproducible for `subject` by whoever holds `secretKey`. */
export function deriveOpaqueToken(companyId: string, secretKey: string, subject: string): string {
  return `${companyId}_${Buffer.from(hkdfSync("sha256", secretKey, companyId, subject, 16)).toString("hex")}`;
}

export function getTokenCompanyId(token: string): string | undefined {
  return idField.safeParse(token.split("_")[0]).data;
}

export function hashOpaqueToken(token: string): string {
  return hash("sha256", token);
}
