import { checkLocations, checkRegistration, findResultCode, type Violations } from "./fake-vtc-validation";
import type { Attributes, FakeOperation, FakeVtcResult } from "./fake-vtc-xml";

const UNKNOWN_ID_CODES = { anulacion: 67, inicio: 68, consulta: 73, modificacion: 81 };

type Call = { operation: FakeOperation; attributes: Attributes; senderTaxId: string; localTime: string };

/** The register's records and rules. Every holder has an authorisation for every plate, unless a field here denies it. */
export class FakeVtcRegistry {
  readonly servicesById = new Map<string, Attributes>();
  readonly delegateTaxIdsByHolder = new Map<string, string[]>();
  readonly unauthorizedPlates = new Set<string>();
  readonly deniedIntermediaryTaxIds = new Set<string>();
  /** Above 2^53, and different after each restart. */
  private lastId = BigInt(Date.now()) * 10_000n;

  handleCall(call: Call): FakeVtcResult {
    const { idservicio = String(++this.lastId), ...values } = call.attributes;
    const storedService = this.servicesById.get(idservicio);
    const resultCode = findResultCode(this.listViolations(call, storedService));
    if (resultCode) return { resultCode };
    if (call.operation === "consulta") return { resultCode: "00", attributes: storedService };

    this.servicesById.set(idservicio, {
      ...storedService,
      ...values,
      ...(call.operation === "inicio" && { finicio: call.localTime }),
      ...(call.operation === "anulacion" && { fanulacion: call.localTime }),
    });
    return { resultCode: "00", attributes: { idservicio, idcomunica: String(++this.lastId) } };
  }

  private hasLaterStart({ matricula, fprevistainicio = "" }: Attributes): boolean {
    return [...this.servicesById.values()].some(
      (other) => other.matricula === matricula && other.finicio && other.fprevistainicio! > fprevistainicio,
    );
  }

  private listViolations({ operation, attributes, senderTaxId, localTime }: Call, stored?: Attributes): Violations {
    const { niftitular: holderTaxId = "", finicio, fanulacion, ffin = "" } = stored ?? attributes;
    const senderTaxIds = [holderTaxId, ...(this.delegateTaxIdsByHolder.get(holderTaxId) ?? [])];
    const isForeign = !senderTaxIds.includes(senderTaxId);
    const isPlateUnauthorized = this.unauthorizedPlates.has(attributes.matricula ?? "");
    if (operation === "alta") {
      const isDenied = this.deniedIntermediaryTaxIds.has(attributes.nif ?? "");
      return { 51: isDenied, 52: isForeign, ...checkRegistration(attributes, localTime), 83: isPlateUnauthorized };
    }
    if (!stored) return { [UNKNOWN_ID_CODES[operation]]: true };

    switch (operation) {
      case "consulta":
        return { 52: isForeign };
      case "anulacion":
        return { 52: isForeign, 67: finicio ?? fanulacion };
      case "inicio":
        return { 52: isForeign, 68: finicio ?? fanulacion, 82: this.hasLaterStart(stored) };
      case "modificacion":
        return {
          52: isForeign || isPlateUnauthorized,
          ...checkLocations({ ...stored, ...attributes }),
          78: ffin < localTime.slice(0, 10),
          81: fanulacion || (finicio && attributes.matricula) || this.hasLaterStart(stored),
        };
    }
  }
}
