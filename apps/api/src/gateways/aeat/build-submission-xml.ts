import { toXmlText } from "@traslia/shared/domain/input/xml-text";
import XMLBuilder from "fast-xml-builder";
import type { AeatSubmission } from "./aeat-gateway";

export const AEAT_NAMESPACE_BASE =
  "https://www2.agenciatributaria.gob.es/static_files/common/internet/dep/aplicaciones/es/aeat/tike/cont/ws";

export const MAX_NAME_LENGTH = 120;

const builder = new XMLBuilder();

function addPrefix(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(addPrefix);
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([name, child]) => [`sf:${name}`, addPrefix(child)]));
}

/** Serialises `elements`, in key order, in the `sf` namespace. Undefined values are omitted. */
export function serializeElements(elements: object): string {
  return builder.build(addPrefix(elements));
}

/** The SOAP envelope. Stored records are embedded byte for byte. */
export function buildSubmissionXml({ issuer, isDelayed, recordXmls }: Omit<AeatSubmission, "credentials">): string {
  const header = serializeElements({
    ObligadoEmision: { NombreRazon: toXmlText(issuer.name, MAX_NAME_LENGTH), NIF: issuer.taxId },
    RemisionVoluntaria: isDelayed ? { Incidencia: "S" } : undefined,
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<soapenv:Envelope xmlns:soapenv="http://schemas.xmlsoap.org/soap/envelope/"><soapenv:Body>',
    `<sfLR:RegFactuSistemaFacturacion xmlns:sfLR="${AEAT_NAMESPACE_BASE}/SuministroLR.xsd"`,
    ` xmlns:sf="${AEAT_NAMESPACE_BASE}/SuministroInformacion.xsd">`,
    `<sfLR:Cabecera>${header}</sfLR:Cabecera>`,
    ...recordXmls.map((xml) => `<sfLR:RegistroFactura>${xml}</sfLR:RegistroFactura>`),
    "</sfLR:RegFactuSistemaFacturacion></soapenv:Body></soapenv:Envelope>",
  ].join("");
}
