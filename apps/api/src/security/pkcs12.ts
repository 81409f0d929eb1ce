import { createPrivateKey, X509Certificate } from "node:crypto";
import forge from "node-forge";

export type CertificateCredentials = {
  /** PKCS #8. */
  privateKeyPem: string;
  certificatePem: string;
  /** The certificate, then the other certificates of its file. */
  chainPem: string;
};

type Pkcs12Result = CertificateCredentials | { errorCode: "INVALID_CERTIFICATE" | "WRONG_CERTIFICATE_PASSWORD" };

const { asn1, pki, pkcs12, util } = forge;

function toDer(node: forge.asn1.Asn1): Buffer {
  return Buffer.from(asn1.toDer(node).getBytes(), "binary");
}

function decryptBags(bytes: Uint8Array, password: string): forge.pkcs12.Bag[] {
  const container = asn1.fromDer(Buffer.from(bytes).toString("binary"));
  const listBags = (node: forge.asn1.Asn1, secret: string): forge.pkcs12.Bag[] =>
    pkcs12.pkcs12FromAsn1(node, secret).safeContents.flatMap((content) => content.safeBags);
  try {
    return listBags(container, password);
  } catch (error) {
    if (util.encodeUtf8(password) === password || (error as Error).message.includes("MAC")) throw error;
    // forge encodes a password for the MAC, but not for AES. The second attempt encodes it and omits the MAC.
    const value = (container.value as forge.asn1.Asn1[]).slice(0, 2);
    return listBags({ ...container, value }, util.encodeUtf8(password));
  }
}

function selectCredentials(bags: readonly forge.pkcs12.Bag[]): CertificateCredentials | undefined {
  // forge decodes only RSA keys and certificates, and leaves the ASN.1 of any other.
  const certificates = bags
    .filter(({ type }) => type === pki.oids.certBag)
    .map((bag) => new X509Certificate(bag.cert ? pki.certificateToPem(bag.cert) : toDer(bag.asn1)));
  for (const bag of bags.filter(({ type }) => type !== pki.oids.certBag)) {
    const key = createPrivateKey(
      bag.key ? pki.privateKeyToPem(bag.key) : { key: toDer(bag.asn1), format: "der", type: "pkcs8" },
    );
    const certificate = certificates.find((candidate) => candidate.checkPrivateKey(key));
    if (!certificate) continue;
    return {
      privateKeyPem: key.export({ format: "pem", type: "pkcs8" }).toString(),
      certificatePem: certificate.toString(),
      chainPem: [...new Set([certificate, ...certificates])].join(""),
    };
  }
}

/** Key derivation can take seconds, so call this through `runInWorker`. */
export function readPkcs12({ bytes, password }: { bytes: Uint8Array; password: string }): Pkcs12Result {
  try {
    return selectCredentials(decryptBags(bytes, password)) ?? { errorCode: "INVALID_CERTIFICATE" };
  } catch (error) {
    return {
      errorCode: /password/i.test((error as Error).message) ? "WRONG_CERTIFICATE_PASSWORD" : "INVALID_CERTIFICATE",
    };
  }
}
