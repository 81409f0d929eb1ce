import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import type { AeatFailure, AeatResponse, RecordAnswer } from "./aeat-gateway";

const SUSPENSION_PATTERN = /\b4141\b/;
const ALREADY_ANNULLED_CODE = "3001";

/** `EstadoRegistro` is masculine and `EstadoRegistroDuplicado` feminine. */
const STATUS_BY_STATE = {
  Correcto: "accepted",
  Correcta: "accepted",
  Anulada: "accepted",
  AceptadoConErrores: "accepted_with_errors",
  AceptadaConErrores: "accepted_with_errors",
  Incorrecto: "rejected",
} as const;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => name === "RespuestaLinea",
});

const stateField = z.enum(Object.keys(STATUS_BY_STATE) as (keyof typeof STATUS_BY_STATE)[]);
const errorSchema = z.object({ CodigoErrorRegistro: z.string(), DescripcionErrorRegistro: z.string() }).partial();

const lineSchema = errorSchema.extend({
  RefExterna: z.string(),
  EstadoRegistro: stateField,
  RegistroDuplicado: errorSchema.extend({ EstadoRegistroDuplicado: stateField }).optional(),
});

const bodySchema = z.union([
  z.object({ Fault: z.object({ faultcode: z.string(), faultstring: z.string() }) }),
  z.object({
    RespuestaRegFactuSistemaFacturacion: z.object({
      CSV: z.string().optional(),
      TiempoEsperaEnvio: z.string().regex(/^\d{0,4}$/),
      RespuestaLinea: z.array(lineSchema),
    }),
  }),
]);

const documentSchema = z.object({ Envelope: z.object({ Body: bodySchema }) });

function toAnswer(state: z.output<typeof stateField>, error: z.output<typeof errorSchema>): RecordAnswer {
  return {
    status: STATUS_BY_STATE[state],
    errorCode: error.CodigoErrorRegistro ?? null,
    errorMessage: error.DescripcionErrorRegistro ?? null,
  };
}

function findDuplicate({
  RegistroDuplicado: duplicate,
  CodigoErrorRegistro,
}: z.output<typeof lineSchema>): RecordAnswer | null {
  if (duplicate) return toAnswer(duplicate.EstadoRegistroDuplicado, duplicate);
  return CodigoErrorRegistro === ALREADY_ANNULLED_CODE ? toAnswer("Anulada", {}) : null;
}

/** A fault can arrive with any HTTP status, so only the body decides. */
export function parseAeatResponse(xml: string, statusCode: number | undefined): AeatResponse | AeatFailure {
  const body = documentSchema.safeParse(parser.parse(xml)).data?.Envelope.Body;
  if (!body) return { failure: "unreachable", message: `HTTP ${statusCode} without a valid SOAP response` };

  if ("Fault" in body) {
    const { faultcode, faultstring: message } = body.Fault;
    if (SUSPENSION_PATTERN.test(message)) return { failure: "suspended", message };
    return { failure: faultcode.endsWith("Client") ? "refused" : "unreachable", message };
  }

  const { CSV, TiempoEsperaEnvio, RespuestaLinea } = body.RespuestaRegFactuSistemaFacturacion;
  return {
    receiptCode: CSV ?? null,
    waitSeconds: TiempoEsperaEnvio ? Number(TiempoEsperaEnvio) : null,
    lines: RespuestaLinea.map((line) => ({
      ...toAnswer(line.EstadoRegistro, line),
      recordId: line.RefExterna,
      duplicate: findDuplicate(line),
    })),
  };
}
