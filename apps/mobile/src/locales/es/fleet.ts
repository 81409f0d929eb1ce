export const fleet = {
  vehicles: {
    title: "Vehículos",
    add: "Añadir vehículo",
    emptyTitle: "Aún no hay vehículos",
    emptyMessage: "Añade tu flota para poder asignarla a los servicios.",
  },
  drivers: {
    title: "Conductores",
    add: "Añadir conductor",
    emptyTitle: "Aún no hay conductores",
    emptyMessage: "Añade a tus conductores y después invítalos a la aplicación.",
  },
  plate: "Matrícula",
  model: "Modelo",
  seats: "Plazas",
  seatsHint: "Sin contar al conductor.",
  seatCount_one: "{{count}} plaza",
  seatCount_other: "{{count}} plazas",
  defaultVehicle: "Vehículo habitual",
  defaultVehicleHint: "Un solo toque asigna al conductor con este vehículo.",
  statuses: {
    available: "Disponible",
    on_service: "En servicio",
    off: "No disponible",
  },
};
