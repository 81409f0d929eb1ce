export const dashboard = {
  title: "Panel",
  counts: {
    draft: "Sin asignar",
    assigned: "Sin confirmar",
    started: "En curso",
    closed: "Finalizados",
  },
  nextAt: "Próximo a las {{time}}",
  noOpenServices: "Nada pendiente hoy",
  noNextServices: "Hoy no hay más servicios",
  tomorrowAgenda: "Agenda de mañana",
  showAll: "Ver los {{total}}",
  setupTitle: "Primeros pasos",
  setupSteps: {
    company: "Indica la dirección de la empresa",
    vehicle: "Añade un vehículo",
    driver: "Añade un conductor",
    invitation: "Invita a tu equipo",
    invoicing: "Configura la facturación",
    service: "Crea el primer servicio",
  },
  done: "Hecho",
};
