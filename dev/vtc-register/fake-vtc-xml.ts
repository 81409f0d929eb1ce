import { X509Certificate } from "node:crypto";
import XMLBuilder from "fast-xml-builder";
import { XMLParser } from "fast-xml-parser";
import { SignedXml } from "xml-crypto";
import { z } from "zod";

const SOAP_ACTION_BASE = "http://www.fomento.org/VTCService/";

export type Attributes = Record<string, string | undefined>;

const dateTime = z.iso.datetime({ local: true }).length(19);
const createText = (maxLength: number): z.ZodString => z.string().min(1).max(maxLength);
const createLocationShape = (suffix: string): Record<string, z.ZodString> => ({
  [`cgprov${suffix}`]: createText(2),
  [`cgmuni${suffix}`]: createText(3),
  ...(suffix !== "contrato" && { [`direccion${suffix}`]: createText(100) }),
});
const destinationShape = z.object({ ...createLocationShape("fin"), ...createLocationShape("lejano") }).partial().shape;
const referenceSchema = z.strictObject({ idservicio: z.string().regex(/^\d{1,19}$/) });

const registrationSchema = z.strictObject({
  matricula: createText(11),
  niftitular: createText(9),
  nombtitular: createText(70).optional(),
  nif: createText(9).optional(),
  nom: createText(70).optional(),
  ...createLocationShape("contrato"),
  fcontrato: dateTime,
  ...createLocationShape("inicio"),
  fprevistainicio: dateTime,
  ...destinationShape,
  ffin: z.iso.date(),
  veraz: z.enum(["S", "N"]),
});

/** By the ministry's name, from which the root elements `q<name>vtc` and `r<name>vtc` derive. */
const OPERATIONS = {
  alta: { action: "AltaDeServicio", schema: registrationSchema },
  inicio: { action: "Inicio", schema: referenceSchema },
  anulacion: { action: "Anulacion", schema: referenceSchema },
  consulta: { action: "Consulta", schema: referenceSchema },
  modificacion: {
    action: "Modificacion",
    schema: referenceSchema.extend({ matricula: createText(11).optional(), ...destinationShape }),
  },
};

const headerSchema = z.object({ version: z.literal("1.0"), versionsender: createText(7), fecha: dateTime });

export type FakeOperation = keyof typeof OPERATIONS;
export type FakeVtcRequest = { operation: FakeOperation; attributes: Attributes; certificate: X509Certificate };
export type FakeVtcResult = { resultCode: string; attributes?: Attributes };

const parser = new XMLParser({ removeNSPrefix: true, ignoreAttributes: false, attributeNamePrefix: "" });
const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  attributesGroupName: "$",
  suppressBooleanAttributes: false,
});

/** Throws unless the signature, `soapAction` and the payload are valid. Reads only the signed part. */
export function parseSignedRequest(xml: string, soapAction: unknown): FakeVtcRequest {
  const token: string = parser.parse(xml).Envelope.Header.Security.BinarySecurityToken["#text"];
  const certificate = new X509Certificate(Buffer.from(token, "base64"));
  const verifier = new SignedXml({ publicCert: certificate.publicKey });
  verifier.loadSignature(
    /<ds:Signature\b.*<\/ds:Signature>/s.exec(xml)![0].replace(/<ds:KeyInfo>.*<\/ds:KeyInfo>/s, ""),
  );
  if (!verifier.checkSignature(xml)) throw new Error("The digest of the body does not match");

  const operation = (Object.keys(OPERATIONS) as FakeOperation[]).find(
    (name) => soapAction === `"${SOAP_ACTION_BASE}${OPERATIONS[name].action}"`,
  );
  if (!operation) throw new Error(`Unknown SOAPAction ${String(soapAction)}`);
  const { header, body } = parser.parse(verifier.getSignedReferences()[0]!).Body[`q${operation}vtc`];
  headerSchema.parse(header);
  const attributes = OPERATIONS[operation].schema.parse(body[operation === "consulta" ? "vtcconsulta" : "vtcservicio"]);
  return { operation, attributes, certificate };
}

function buildEnvelopeXml(body: object): string {
  const namespaces = { "xmlns:soap": "http://schemas.xmlsoap.org/soap/envelope/" };
  return builder.build({ "soap:Envelope": { $: namespaces, "soap:Body": body } });
}

export function buildFaultXml(faultCode: "Client" | "Server", message: string): string {
  return buildEnvelopeXml({
    "soap:Fault": { faultcode: { "#text": `soap:${faultCode}` }, faultstring: { "#text": message } },
  });
}

export function buildResultXml(operation: FakeOperation, result: FakeVtcResult, localTime: string): string {
  const { resultCode: resultado, attributes } = result;
  return buildEnvelopeXml({
    [`ns2:r${operation}vtc`]: {
      $: { "xmlns:ns2": "http://mfom.com/vtc" },
      header: { $: { version: "1.0", versionsender: "1.0", fecha: localTime } },
      body: attributes
        ? { $: { resultado }, vtcservicio: { $: attributes } }
        : { $: { resultado, iderror: `31${resultado}` } },
    },
  });
}
