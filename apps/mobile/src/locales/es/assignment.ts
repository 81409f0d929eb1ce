export const assignment = {
  tapToAssign: "Toca para asignar",
  showAll: "Ver todos",
  free: "Libre",
  distance: "a {{km}} km",
  noVehicle: "Sin vehículo habitual",
  assignedTo: "Asignado a {{assignee}}",
  unassigned: "Asignación retirada",
  undone: "Cambio deshecho",
  issueLabels: {
    RESOURCE_ARCHIVED: "Archivado",
    DRIVER_CONFLICT: "Se solapa",
    VEHICLE_CONFLICT: "Vehículo ocupado",
    SEATS_EXCEEDED: "Faltan plazas",
    DUTY_EXCEEDED: "Jornada larga",
  },
  issueMessages: {
    RESOURCE_ARCHIVED: "El conductor o el vehículo está archivado.",
    DRIVER_CONFLICT: "El conductor se solapa con su servicio de las {{time}}.",
    VEHICLE_CONFLICT: "El vehículo se solapa con su servicio de las {{time}}.",
    SEATS_EXCEEDED: "Hay más pasajeros que plazas.",
    DUTY_EXCEEDED: "El conductor supera la jornada máxima sin descanso.",
  },
};
