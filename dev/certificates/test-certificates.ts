import { generateKeyPairSync, randomBytes } from "node:crypto";
import type { CertificateCredentials } from "@traslia/api/security/pkcs12";
import forge from "node-forge";

const { asn1, md, pki, pkcs12 } = forge;

const AUTHORITY_NAME = "AC de pruebas de Traslia";

type CertificateOptions = { commonName: string; taxId?: string; expiresAt?: string; extensions?: object[] };

const credentialsByOptions = new Map<string, CertificateCredentials>();
let sharedKeyPem: string | undefined;

function signCertificate({
  commonName,
  taxId,
  expiresAt = "2045-01-01",
  extensions = [],
}: CertificateOptions): CertificateCredentials {
  // Key generation is the slow step, so every test certificate of a process has the same key.
  sharedKeyPem ??= generateKeyPairSync("rsa", { modulusLength: 2048 })
    .privateKey.export({ format: "pem", type: "pkcs8" })
    .toString();
  const key = pki.privateKeyFromPem(sharedKeyPem);
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = `01${randomBytes(8).toString("hex")}`;
  certificate.validity = { notBefore: new Date("2020-01-01"), notAfter: new Date(expiresAt) };
  certificate.setIssuer([{ name: "commonName", value: AUTHORITY_NAME }]);
  certificate.setSubject([
    { name: "commonName", value: commonName },
    ...(taxId ? [{ name: "serialNumber", value: taxId }] : []),
  ]);
  certificate.setExtensions(extensions);
  certificate.sign(key, md.sha256.create());
  const certificatePem = pki.certificateToPem(certificate);
  return { privateKeyPem: sharedKeyPem, certificatePem, chainPem: certificatePem };
}

/** Generated at first use, so that a server which needs no certificate starts without the cost. */
function getCredentials(options: CertificateOptions): CertificateCredentials {
  const key = JSON.stringify(options);
  return credentialsByOptions.get(key) ?? credentialsByOptions.set(key, signCertificate(options)).get(key)!;
}

/** The authority that signs every other test certificate. */
export function getTestAuthorityPem(): string {
  return getCredentials({ commonName: AUTHORITY_NAME, extensions: [{ name: "basicConstraints", cA: true }] })
    .certificatePem;
}

export function getLoopbackCredentials(): CertificateCredentials {
  const extensions = [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }];
  return getCredentials({ commonName: "127.0.0.1", extensions });
}

/** A company's certificate, with its tax id in the subject's `serialNumber`. */
export function getCompanyCredentials({
  taxId = "B12345674",
  expiresAt,
}: Partial<CertificateOptions> = {}): CertificateCredentials {
  const credentials = getCredentials({ commonName: `REPRESENTANTE DE PRUEBAS (R: ${taxId})`, taxId, expiresAt });
  return { ...credentials, chainPem: credentials.certificatePem + getTestAuthorityPem() };
}

export function createPkcs12File({ privateKeyPem, certificatePem }: CertificateCredentials, password: string): File {
  const certificates = [certificatePem, getTestAuthorityPem()].map((pem) => pki.certificateFromPem(pem));
  const container = pkcs12.toPkcs12Asn1(pki.privateKeyFromPem(privateKeyPem), certificates, password, {
    algorithm: "3des",
  });
  return new File([Buffer.from(asn1.toDer(container).getBytes(), "binary")], "certificado.p12");
}
