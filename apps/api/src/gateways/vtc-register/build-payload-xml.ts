import type { VtcData } from "@traslia/shared/contract/vtc-data";
import { toZonedDateTime } from "@traslia/shared/domain/time/local-time";
import {
  getFarthestPoint,
  hyphenatePlate,
  needsFarthestPoint,
  VTC_TIME_ZONE,
} from "@traslia/shared/domain/vtc/register-values";
import type { VtcOperation } from "@traslia/shared/domain/vtc/vtc-failures";
import type { VtcRequest } from "@traslia/shared/domain/vtc/vtc-state";
import XMLBuilder from "fast-xml-builder";

const ROOT_NAMES: Record<VtcOperation, string> = {
  register: "qaltavtc",
  start: "qiniciovtc",
  modify: "qmodificacionvtc",
  cancel: "qanulacionvtc",
  query: "qconsultavtc",
};

type Attributes = Record<string, string | null | undefined>;

const builder = new XMLBuilder({ ignoreAttributes: false, suppressBooleanAttributes: false });

function formatDateTime(instant: string): string {
  return toZonedDateTime(instant, VTC_TIME_ZONE).toFormat("yyyy-MM-dd'T'HH:mm:ss");
}

function buildLocationAttributes(suffix: string, code: string | null, address?: string | null): Attributes {
  return {
    [`cgprov${suffix}`]: code?.slice(0, 2),
    [`cgmuni${suffix}`]: code?.slice(2),
    [`direccion${suffix}`]: address,
  };
}

function buildDestinationAttributes(data: VtcData, hasFarthestPoint: boolean): Attributes {
  const { farthestMunicipalityCode, farthestAddress } = getFarthestPoint(data);
  return {
    ...buildLocationAttributes("fin", data.dropoffMunicipalityCode, data.dropoff),
    ...(hasFarthestPoint && buildLocationAttributes("lejano", farthestMunicipalityCode, farthestAddress)),
  };
}

export function buildServiceAttributes(request: VtcRequest): Attributes {
  if (request.operation === "modify") {
    const { reference, data, isPlateChanged } = request;
    // A modification cannot remove an earlier farthest point, so it always overwrites it.
    const destination = buildDestinationAttributes(data, true);
    return { idservicio: reference, matricula: isPlateChanged ? hyphenatePlate(data.plate) : null, ...destination };
  }
  if (request.operation !== "register") return { idservicio: request.reference };

  const data = { ...request.data, ...request.delay };
  return {
    matricula: hyphenatePlate(data.plate),
    niftitular: data.holderTaxId,
    nombtitular: data.holderName,
    nif: data.intermediaryTaxId,
    nom: data.intermediaryName,
    ...buildLocationAttributes("contrato", data.contractMunicipalityCode),
    fcontrato: formatDateTime(data.contractedAt),
    ...buildLocationAttributes("inicio", data.pickupMunicipalityCode, data.pickup),
    fprevistainicio: formatDateTime(data.start),
    ...buildDestinationAttributes(data, needsFarthestPoint(data)),
    ffin: data.endDate,
    veraz: "S",
  };
}

function toElement(attributes: Attributes): object {
  return Object.fromEntries(
    Object.entries(attributes).flatMap(([name, value]) => (value ? [[`@_${name}`, value]] : [])),
  );
}

/** The child of the SOAP body. Only its root element has a namespace. */
export function buildPayloadXml(request: VtcRequest, now: string): string {
  const childName = request.operation === "query" ? "vtcconsulta" : "vtcservicio";
  return builder.build({
    [`vtc:${ROOT_NAMES[request.operation]}`]: {
      "@_xmlns:vtc": "http://mfom.com/vtc",
      header: toElement({ version: "1.0", versionsender: "1.0", fecha: formatDateTime(now) }),
      body: { [childName]: toElement(buildServiceAttributes(request)) },
    },
  });
}
