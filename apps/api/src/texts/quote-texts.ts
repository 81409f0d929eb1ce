export const QUOTE_TEXTS = {
  title: { es: "Presupuesto", en: "Quote" },
  validUntil: { es: "Válido hasta", en: "Valid until" },
  conditions: { es: "Condiciones", en: "Conditions" },
  greeting: {
    es: "Le enviamos adjunto el presupuesto que nos ha pedido.",
    en: "Please find attached the quote that you asked for.",
  },
  howToAccept: {
    es: "Para reservar el servicio, confírmenos este presupuesto por correo o por teléfono mientras sea válido.",
    en: "To book the service, confirm this quote by email or phone while it is valid.",
  },
  states: {
    draft: { es: "Borrador", en: "Draft" },
    sent: { es: "Enviado", en: "Sent" },
    accepted: { es: "Aceptado", en: "Accepted" },
    rejected: { es: "Rechazado", en: "Rejected" },
    expired: { es: "Caducado", en: "Expired" },
  },
};
