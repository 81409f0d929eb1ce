export const fleet = {
  vehicles: {
    title: "Vehicles",
    add: "Add vehicle",
    emptyTitle: "No vehicles yet",
    emptyMessage: "Add your fleet so that you can assign it to services.",
  },
  drivers: {
    title: "Drivers",
    add: "Add driver",
    emptyTitle: "No drivers yet",
    emptyMessage: "Add your drivers, then invite them to the app.",
  },
  plate: "Plate",
  model: "Model",
  seats: "Seats",
  seatsHint: "Not counting the driver.",
  seatCount_one: "{{count}} seat",
  seatCount_other: "{{count}} seats",
  defaultVehicle: "Usual vehicle",
  defaultVehicleHint: "One tap assigns the driver with this vehicle.",
  statuses: {
    available: "Available",
    on_service: "On service",
    off: "Unavailable",
  },
};
