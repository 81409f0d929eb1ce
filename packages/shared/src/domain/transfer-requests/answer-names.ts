import type { Language } from "../languages";
import type { AnswerKind } from "./request-states";

/** Shared by the app and the emails. */
export const ANSWER_NAMES: Record<Language, Record<AnswerKind, string>> = {
  es: {
    accepted: "Solicitud aceptada",
    declined: "Solicitud rechazada",
    change_accepted: "Cambio aceptado",
    change_declined: "Cambio rechazado",
    cancellation_accepted: "Cancelación aceptada",
    cancellation_declined: "Cancelación rechazada",
    rescheduled: "Nueva hora de recogida",
    cancelled: "Traslado cancelado por la empresa",
  },
  en: {
    accepted: "Request accepted",
    declined: "Request declined",
    change_accepted: "Change accepted",
    change_declined: "Change declined",
    cancellation_accepted: "Cancellation accepted",
    cancellation_declined: "Cancellation declined",
    rescheduled: "New pickup time",
    cancelled: "Transfer cancelled by the company",
  },
};
