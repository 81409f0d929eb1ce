import { normalizeIdentifier } from "@traslia/shared/domain/input/normalize-text";
import { VTC_TIME_ZONE } from "@traslia/shared/domain/vtc/register-values";
import type { VtcOperation } from "@traslia/shared/domain/vtc/vtc-failures";
import type { VtcRecord, VtcResponse } from "@traslia/shared/domain/vtc/vtc-state";
import { XMLParser } from "fast-xml-parser";
import { DateTime } from "luxon";
import { z } from "zod";

const ACCEPTED_RESULT_CODE = "00";

// `htmlEntities` enables numeric character references.
const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  parseTagValue: false,
  htmlEntities: true,
});

const envelopeSchema = z.object({ Envelope: z.object({ Body: z.record(z.string(), z.unknown()) }) });
const faultSchema = z.object({ faultcode: z.string() });
const resultSchema = z.object({
  body: z.object({ resultado: z.string(), iderror: z.string().optional(), vtcservicio: z.unknown().optional() }),
});
const receiptSchema = z.object({ idservicio: z.string().regex(/^\d+$/) });

const optionalText = z.string().default("");
const recordSchema = z.object({
  matricula: z.string(),
  fprevistainicio: z.string(),
  ffin: z.string(),
  cgprovinicio: z.string(),
  cgmuniinicio: z.string(),
  cgprovfin: optionalText,
  cgmunifin: optionalText,
  direccionfin: optionalText,
  cgprovlejano: optionalText,
  cgmunilejano: optionalText,
  direccionlejano: optionalText,
  finicio: optionalText,
  fanulacion: optionalText,
});

function toRecord(attributes: z.output<typeof recordSchema>): VtcRecord {
  const { direccionfin: dropoff, direccionlejano: farthestAddress } = attributes;
  const dropoffMunicipalityCode = attributes.cgprovfin + attributes.cgmunifin;
  const farthestCode = attributes.cgprovlejano + attributes.cgmunilejano;
  const isOneWay = !farthestCode || (farthestCode === dropoffMunicipalityCode && farthestAddress === dropoff);
  return {
    plate: normalizeIdentifier(attributes.matricula),
    start: DateTime.fromISO(attributes.fprevistainicio, { zone: VTC_TIME_ZONE }).toJSDate().toISOString(),
    endDate: attributes.ffin.slice(0, 10),
    pickupMunicipalityCode: attributes.cgprovinicio + attributes.cgmuniinicio,
    dropoff,
    dropoffMunicipalityCode,
    farthestAddress: isOneWay ? null : farthestAddress,
    farthestMunicipalityCode: isOneWay ? null : farthestCode,
    isStarted: attributes.finicio !== "",
    isCancelled: attributes.fanulacion !== "",
  };
}

/** Throws if `xml` is not a response of the register. */
export function parseRegisterResponse(operation: VtcOperation, xml: string): VtcResponse {
  const { Fault: fault, ...children } = envelopeSchema.parse(parser.parse(xml)).Envelope.Body;
  if (fault) {
    // `faultstring` can quote an address of the request, which must stay out of the log.
    const { faultcode } = faultSchema.parse(fault);
    // A server fault can occur after the request has been stored.
    return { type: /\bServer\b/.test(faultcode) ? "no_reply" : "fault", message: `SOAP fault ${faultcode}` };
  }

  const payload = Object.values(children).find((child) => typeof child === "object");
  const { resultado: resultCode, iderror: errorId = null, vtcservicio } = resultSchema.parse(payload).body;
  if (resultCode !== ACCEPTED_RESULT_CODE) return { type: "refused", resultCode, errorId };
  return operation === "query"
    ? { type: "found", record: toRecord(recordSchema.parse(vtcservicio)) }
    : { type: "accepted", reference: receiptSchema.parse(vtcservicio).idservicio };
}
