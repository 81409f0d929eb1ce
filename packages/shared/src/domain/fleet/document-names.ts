import { formatPlate } from "../input/normalize-text";
import type { Language } from "../languages";
import type { DocumentOwnerType, DocumentType } from "./documents";

/** Shared by the app's screens and the server's emails. */
export const DOCUMENT_TYPE_NAMES: Record<Language, Record<DocumentType, string>> = {
  es: {
    inspection: "ITV",
    insurance: "Seguro",
    authorization: "Autorización de transporte",
    maintenance: "Revisión obligatoria",
    licence: "Permiso de conducir",
    cap: "CAP",
  },
  en: {
    inspection: "Inspection (ITV)",
    insurance: "Insurance",
    authorization: "Transport authorisation",
    maintenance: "Maintenance certificate",
    licence: "Driving licence",
    cap: "CAP",
  },
};

export function formatOwnerName({ ownerType, ownerName }: { ownerType: DocumentOwnerType; ownerName: string }): string {
  return ownerType === "vehicle" ? formatPlate(ownerName) : ownerName;
}
