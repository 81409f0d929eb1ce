import { X509Certificate } from "node:crypto";
import { SignedXml } from "xml-crypto";
import type { CertificateCredentials } from "../../security/pkcs12";

const WSS_BASE = "http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss";
const WSSE_NAMESPACE = `${WSS_BASE}-wssecurity-secext-1.0.xsd`;
const TOKEN_TYPE = `${WSS_BASE}-x509-token-profile-1.0#X509v3`;
const EXCLUSIVE_C14N = "http://www.w3.org/2001/10/xml-exc-c14n#";

const ALGORITHMS_BY_HASH = {
  sha1: {
    signatureAlgorithm: "http://www.w3.org/2000/09/xmldsig#rsa-sha1",
    digestAlgorithm: "http://www.w3.org/2000/09/xmldsig#sha1",
  },
  sha256: {
    signatureAlgorithm: "http://www.w3.org/2001/04/xmldsig-more#rsa-sha256",
    digestAlgorithm: "http://www.w3.org/2001/04/xmlenc#sha256",
  },
};

export type SignatureHash = keyof typeof ALGORITHMS_BY_HASH;

/** A SOAP 1.1 envelope with a WS-Security X.509 signature over its body. */
export function buildSignedEnvelope(
  payloadXml: string,
  { privateKeyPem, certificatePem }: CertificateCredentials,
  signatureHash: SignatureHash,
): string {
  const envelopeXml = [
    '<soapenv:Envelope xmlns:soapenv="http://schemas.xmlsoap.org/soap/envelope/"',
    ` xmlns:wsse="${WSSE_NAMESPACE}" xmlns:wsu="${WSS_BASE}-wssecurity-utility-1.0.xsd">`,
    "<soapenv:Header><wsse:Security>",
    `<wsse:BinarySecurityToken wsu:Id="certificate" ValueType="${TOKEN_TYPE}"`,
    ` EncodingType="${WSS_BASE}-soap-message-security-1.0#Base64Binary">`,
    new X509Certificate(certificatePem).raw.toString("base64"),
    "</wsse:BinarySecurityToken></wsse:Security></soapenv:Header>",
    `<soapenv:Body wsu:Id="request-body">${payloadXml}</soapenv:Body></soapenv:Envelope>`,
  ].join("");

  const { signatureAlgorithm, digestAlgorithm } = ALGORITHMS_BY_HASH[signatureHash];
  const signer = new SignedXml({
    idMode: "wssecurity",
    privateKey: privateKeyPem,
    signatureAlgorithm,
    canonicalizationAlgorithm: EXCLUSIVE_C14N,
    getKeyInfoContent: () =>
      `<wsse:SecurityTokenReference><wsse:Reference URI="#certificate" ValueType="${TOKEN_TYPE}"/></wsse:SecurityTokenReference>`,
  });
  signer.addReference({ xpath: "/*/*[local-name()='Body']", transforms: [EXCLUSIVE_C14N], digestAlgorithm });
  signer.computeSignature(envelopeXml, {
    prefix: "ds",
    existingPrefixes: { wsse: WSSE_NAMESPACE },
    location: { reference: "/*/*/*[local-name()='Security']", action: "append" },
  });
  return signer.getSignedXml();
}
