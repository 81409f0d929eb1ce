import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** A `TenantContext` fits. The company id is authenticated, so another company's row cannot reuse a ciphertext. */
type EncryptionScope = { companyId: string; dependencies: { config: { encryptionKey: string } } };

export function encryptSecret({ companyId, dependencies }: EncryptionScope, plaintext: string): string {
  const iv = randomBytes(IV_LENGTH);
  const key = Buffer.from(dependencies.config.encryptionKey, "hex");
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(companyId));
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString("base64");
}

/** Throws if `ENCRYPTION_KEY` or the company differs from those at encryption. */
export function decryptSecret({ companyId, dependencies }: EncryptionScope, ciphertext: string): string {
  const bytes = Buffer.from(ciphertext, "base64");
  const key = Buffer.from(dependencies.config.encryptionKey, "hex");
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_LENGTH))
    .setAAD(Buffer.from(companyId))
    .setAuthTag(bytes.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()]).toString();
}
