import { createHash } from "node:crypto";

type Texts = Record<string, string | undefined>;

/** A `RegistroAlta` or `RegistroAnulacion`, parsed. */
export type FakeAeatRecord = Texts & {
  IDFactura: Record<string, string>;
  Encadenamiento: { RegistroAnterior?: Texts };
  SistemaInformatico: Texts;
  Destinatarios?: { IDDestinatario: Texts };
  Desglose?: { DetalleDesglose: Texts[] };
};

type RecordError = { code: number; description: string };

export type FakeAeatVerdict = {
  state: "Correcto" | "AceptadoConErrores" | "Incorrecto";
  error?: RecordError;
  duplicateState?: string;
};

/** Written from the specification, without the product's hashing code. */
function computeFingerprint(record: FakeAeatRecord): string {
  const fields = [
    ...Object.entries(record.IDFactura),
    ...(record.TipoFactura ? ["TipoFactura", "CuotaTotal", "ImporteTotal"] : []).map((name) => [name, record[name]]),
    ["Huella", record.Encadenamiento.RegistroAnterior?.Huella ?? ""],
    ["FechaHoraHusoGenRegistro", record.FechaHoraHusoGenRegistro],
  ];
  return createHash("sha256")
    .update(fields.map((field) => field.join("=")).join("&"))
    .digest("hex")
    .toUpperCase();
}

function findAdmissibleError(record: FakeAeatRecord, isLate: boolean): RecordError | undefined {
  const amounts = record.Desglose?.DetalleDesglose.flatMap((entry) => [
    entry.BaseImponibleOimporteNoSujeto,
    entry.CuotaRepercutida,
  ]);
  const difference = amounts?.reduce((rest, amount) => rest - Number(amount), Number(record.ImporteTotal)) ?? 0;
  if (record.Huella !== computeFingerprint(record))
    return { code: 2000, description: "El cálculo de la huella es incorrecto." };
  if (Math.abs(difference) > 0.001) return { code: 2005, description: "ImporteTotal no coincide con el desglose." };
  if (isLate) return { code: 2004, description: "FechaHoraHusoGenRegistro está fuera del margen admitido." };
}

/** The records that the tax agency holds, and its rules for a new one. */
export class FakeAeatRegistry {
  /** Recipients that are missing from the census. */
  readonly unknownTaxIds = new Set<string>();
  private readonly statesByInvoice = new Map<string, string>();

  private findRejection(record: FakeAeatRecord, heldState: string | undefined): RecordError | undefined {
    const isHeld = heldState !== undefined;
    const { TipoFactura: type, Subsanacion, RechazoPrevio, SinRegistroPrevio, Destinatarios } = record;
    const isExpectedToBeHeld = type ? Subsanacion === "S" && RechazoPrevio !== "X" : SinRegistroPrevio !== "S";
    if (isHeld && !isExpectedToBeHeld) return { code: 3000, description: "Registro de facturación duplicado." };
    if (!isHeld && isExpectedToBeHeld) return { code: 3002, description: "No existe el registro de facturación." };
    if (!type) return heldState === "Anulada" ? { code: 3001, description: "El registro ya está anulado." } : undefined;

    const isSimplified = type === "F2" || type === "R5";
    if (!isSimplified && !Destinatarios) return { code: 1189, description: "Falta el bloque Destinatarios." };
    if (isSimplified && Destinatarios) return { code: 1190, description: "No se admite el bloque Destinatarios." };
    if (type.startsWith("R") && !record.TipoRectificativa)
      return { code: 1114, description: "Falta TipoRectificativa." };
    if (this.unknownTaxIds.has(Destinatarios?.IDDestinatario.NIF ?? "")) {
      return { code: 1110, description: "El NIF no está identificado en el censo de la AEAT." };
    }
  }

  registerRecord(record: FakeAeatRecord, isLate: boolean): FakeAeatVerdict {
    // Unlike the real key, this one includes the installation, because test companies share one tax id.
    const key = [record.SistemaInformatico.NumeroInstalacion, ...Object.values(record.IDFactura)].join();
    const heldState = this.statesByInvoice.get(key);
    const rejection = this.findRejection(record, heldState);
    if (rejection)
      return { state: "Incorrecto", error: rejection, duplicateState: rejection.code === 3000 ? heldState : undefined };

    const error = findAdmissibleError(record, isLate);
    const registeredState = error ? "AceptadaConErrores" : "Correcta";
    this.statesByInvoice.set(key, record.TipoFactura ? registeredState : "Anulada");
    return { state: error ? "AceptadoConErrores" : "Correcto", error };
  }
}
