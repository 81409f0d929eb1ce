import type { Language } from "../languages";
import type { ServiceState } from "./service-states";

/** Shared by the app's screens and the server's documents. */
export const SERVICE_STATE_NAMES: Record<Language, Record<ServiceState, string>> = {
  es: {
    draft: "Sin asignar",
    assigned: "Sin confirmar",
    confirmed: "Confirmado",
    started: "En curso",
    closed: "Finalizado",
    cancelled: "Cancelado",
  },
  en: {
    draft: "Unassigned",
    assigned: "Assigned",
    confirmed: "Confirmed",
    started: "In progress",
    closed: "Closed",
    cancelled: "Cancelled",
  },
};
