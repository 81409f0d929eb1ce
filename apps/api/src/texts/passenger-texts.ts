import type { Language } from "@traslia/shared/domain/languages";
import type { TripStage } from "@traslia/shared/domain/services/trip-stage";

export const VOUCHER_TEXTS = {
  title: { es: "Bono de traslado", en: "Transfer voucher" },
  localTime: { es: "hora local", en: "local time" },
  passenger: { es: "Titular", en: "Lead passenger" },
  flight: { es: "Vuelo", en: "Flight" },
  luggage: { es: "Maletas", en: "Suitcases" },
  childSeats: { es: "Sillas infantiles", en: "Child seats" },
  payment: { es: "Pago", en: "Payment" },
  cash: { es: "Al conductor, en efectivo", en: "To the driver, in cash" },
  card: { es: "Al conductor, con tarjeta", en: "To the driver, by card" },
  nothingToPay: { es: "No tiene que pagar nada al conductor", en: "Nothing to pay to the driver" },
  follow: { es: "Siga su traslado", en: "Follow your transfer" },
  followHint: {
    es: "Escanee el código para ver la hora de recogida al día, su conductor y el vehículo. No necesita cuenta ni aplicación.",
    en: "Scan the code to see the latest pickup time, your driver and the vehicle. You need no account or app.",
  },
  openLink: { es: "Abrir el seguimiento", en: "Open the status page" },
  help: { es: "¿No encuentra a su conductor? Llámenos:", en: "Cannot find your driver? Call us:" },
};

export const STATUS_PAGE_TEXTS = {
  title: { es: "Su traslado", en: "Your transfer" },
  languageName: { es: "Español", en: "English" },
  call: { es: "Llamar al", en: "Call" },
  assignmentPending: {
    es: "Su conductor y el vehículo aparecerán aquí antes de la recogida.",
    en: "Your driver and vehicle will appear here before the pickup.",
  },
  autoRefresh: { es: "Esta página se actualiza sola.", en: "This page updates by itself." },
  offline: {
    es: "Sin conexión: puede que estos datos no estén al día.",
    en: "No connection: this may be out of date.",
  },
  invalidTitle: { es: "Este enlace ya no está disponible", en: "This link is no longer available" },
  invalidMessage: {
    es: "El enlace caduca al terminar el traslado. Si el suyo sigue pendiente, pida el enlace a quien hizo la reserva.",
    en: "The link expires after the transfer. If yours is still to come, ask whoever booked it for the link.",
  },
};

export const STAGE_HEADLINES: Record<TripStage, Record<Language, string>> = {
  booked: { es: "Su traslado está reservado", en: "Your transfer is booked" },
  confirmed: { es: "Su conductor está confirmado", en: "Your driver is confirmed" },
  en_route: { es: "Su conductor va de camino", en: "Your driver is on the way" },
  arrived: { es: "Su conductor ha llegado", en: "Your driver has arrived" },
  on_board: { es: "En viaje", en: "On your way" },
  completed: { es: "Traslado finalizado", en: "Transfer completed" },
  no_show: { es: "El conductor no pudo encontrarle", en: "The driver could not find you" },
  cancelled: { es: "Este traslado está cancelado", en: "This transfer is cancelled" },
};
