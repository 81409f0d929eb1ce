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
  showAll: "Ver los {{total}}",
  setupTitle: "Primeros pasos",
  setupSteps: {
    vehicle: "Añade un vehículo",
    driver: "Añade un conductor",
    invitation: "Invita a tu equipo",
    service: "Crea el primer servicio",
  },
  done: "Hecho",
};
