import { X509Certificate } from "node:crypto";
import type { Certificate } from "@traslia/shared/contract/certificate";
import { createValidationError } from "@traslia/shared/domain/errors";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import { saveCertificate } from "../../repositories/certificates";
import { encryptSecret } from "../../security/encryption";
import type { CertificateCredentials } from "../../security/pkcs12";
import { runInWorker } from "../../workers/run-in-worker";
import { resumeSubmission } from "../verifactu/submission-queue";
import { resumeVtcCommunication } from "../vtc/resume-vtc-communication";
import { assertUnexpired } from "./load-certificate";

function getCommonName(distinguishedName = ""): string {
  return (/^CN=(.*)$/m.exec(distinguishedName)?.[1] ?? distinguishedName).replace(/\\(.)/g, "$1");
}

export async function installCertificate(
  context: TenantContext,
  { privateKeyPem, ...publicParts }: CertificateCredentials,
): Promise<Certificate> {
  const { companyId, now } = context;
  const { subject, issuer, validTo } = new X509Certificate(publicParts.certificatePem);
  const certificate = {
    subjectName: getCommonName(subject),
    issuerName: getCommonName(issuer),
    expiresAt: new Date(validTo).toISOString(),
    uploadedAt: now,
  };
  assertUnexpired(certificate.expiresAt, now);

  const encryptedPrivateKey = encryptSecret(context, privateKeyPem);
  await saveCertificate(context, { ...certificate, ...publicParts, encryptedPrivateKey, companyId, id: companyId });
  await resumeSubmission(context);
  await resumeVtcCommunication(context);
  return certificate;
}

/** Neither the file nor its password is stored. */
export async function uploadCertificate(
  session: TenantSession,
  bytes: Uint8Array,
  password: string,
): Promise<Certificate> {
  const result = await runInWorker(session.companyId, "readPkcs12", { bytes, password });
  if (!("errorCode" in result)) return session.runInTransaction((context) => installCertificate(context, result));
  throw createValidationError(
    result.errorCode === "INVALID_CERTIFICATE"
      ? {
          field: "file",
          code: result.errorCode,
          message: "Must be a PKCS #12 file with a certificate and its private key",
        }
      : { field: "password", code: result.errorCode, message: "Does not decrypt file" },
  );
}
