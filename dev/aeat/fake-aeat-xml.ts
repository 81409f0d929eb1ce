import { randomBytes } from "node:crypto";
import { AEAT_NAMESPACE_BASE } from "@traslia/api/gateways/aeat/build-submission-xml";
import XMLBuilder from "fast-xml-builder";
import { XMLParser } from "fast-xml-parser";
import type { FakeAeatRecord, FakeAeatVerdict } from "./fake-aeat-registry";

export type FakeAeatRequest = {
  issuer: { NombreRazon: string; NIF: string };
  hasIncident: boolean;
  records: FakeAeatRecord[];
};

const builder = new XMLBuilder({ ignoreAttributes: false });
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => name === "RegistroFactura" || name === "DetalleDesglose",
});

export function parseRequestXml(xml: string): FakeAeatRequest {
  const { Cabecera, RegistroFactura } = parser.parse(xml).Envelope.Body.RegFactuSistemaFacturacion;
  return {
    issuer: Cabecera.ObligadoEmision,
    hasIncident: Cabecera.RemisionVoluntaria?.Incidencia === "S",
    records: RegistroFactura.flatMap(Object.values),
  };
}

function buildEnvelope(body: object): string {
  return builder.build({
    "env:Envelope": { "@_xmlns:env": "http://schemas.xmlsoap.org/soap/envelope/", "env:Body": body },
  });
}

export function buildFaultXml(party: "Client" | "Server", faultstring: string): string {
  return buildEnvelope({ "env:Fault": { faultcode: `env:${party}`, faultstring } });
}

function describeLine(record: FakeAeatRecord, { state, error, duplicateState }: FakeAeatVerdict): object {
  const [issuerTaxId, fullNumber, issueDate] = Object.values(record.IDFactura);
  return {
    "tikR:IDFactura": {
      "tik:IDEmisorFactura": issuerTaxId,
      "tik:NumSerieFactura": fullNumber,
      "tik:FechaExpedicionFactura": issueDate,
    },
    "tikR:Operacion": { "tik:TipoOperacion": record.TipoFactura ? "Alta" : "Anulacion" },
    "tikR:RefExterna": record.RefExterna,
    "tikR:EstadoRegistro": state,
    "tikR:CodigoErrorRegistro": error?.code,
    "tikR:DescripcionErrorRegistro": error?.description,
    "tikR:RegistroDuplicado": duplicateState && {
      "tik:IdPeticionRegistroDuplicado": 1,
      "tik:EstadoRegistroDuplicado": duplicateState,
    },
  };
}

export function buildResponseXml(
  { issuer, records }: FakeAeatRequest,
  verdicts: FakeAeatVerdict[],
  waitSeconds: number,
): string {
  const isAnyStored = verdicts.some(({ state }) => state !== "Incorrecto");
  const imperfectState = isAnyStored ? "ParcialmenteCorrecto" : "Incorrecto";
  return buildEnvelope({
    "tikR:RespuestaRegFactuSistemaFacturacion": {
      "@_xmlns:tikR": `${AEAT_NAMESPACE_BASE}/RespuestaSuministro.xsd`,
      "@_xmlns:tik": `${AEAT_NAMESPACE_BASE}/SuministroInformacion.xsd`,
      "tikR:CSV": isAnyStored ? `A-${randomBytes(7).toString("hex").toUpperCase()}` : undefined,
      "tikR:Cabecera": { "tik:ObligadoEmision": { "tik:NombreRazon": issuer.NombreRazon, "tik:NIF": issuer.NIF } },
      "tikR:TiempoEsperaEnvio": waitSeconds,
      "tikR:EstadoEnvio": verdicts.every(({ state }) => state === "Correcto") ? "Correcto" : imperfectState,
      "tikR:RespuestaLinea": records.map((record, index) => describeLine(record, verdicts[index]!)),
    },
  });
}
