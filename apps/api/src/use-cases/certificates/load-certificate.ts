import { getCertificateStatus } from "@traslia/shared/domain/certificate-expiry";
import { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { findCertificate } from "../../repositories/certificates";
import { decryptSecret } from "../../security/encryption";
import type { CertificateCredentials } from "../../security/pkcs12";

export function assertUnexpired(expiresAt: string, now: string): void {
  if (getCertificateStatus(expiresAt, now) === "expired")
    throw new DomainError("CERTIFICATE_EXPIRED", `The certificate expired at ${expiresAt}`);
}

/** The key and chain with which a gateway authenticates or signs. Throws `CERTIFICATE_MISSING` or `CERTIFICATE_EXPIRED`. */
export async function loadCertificate(context: TenantContext): Promise<CertificateCredentials> {
  const certificate = await findCertificate(context);
  if (!certificate) throw new DomainError("CERTIFICATE_MISSING", "The company has no certificate");
  const { certificatePem, chainPem, encryptedPrivateKey, expiresAt } = certificate;
  assertUnexpired(expiresAt, context.now);
  return { certificatePem, chainPem, privateKeyPem: decryptSecret(context, encryptedPrivateKey) };
}
