export const DAY_LIST_TEXTS = {
  title: { es: "Servicios del día", en: "Services of the day" },
  time: { es: "Hora", en: "Time" },
  flight: { es: "Vuelo", en: "Flight" },
  phone: { es: "Teléfono", en: "Phone" },
  notes: { es: "Notas", en: "Notes" },
  passengerCount: { es: "Pax", en: "Pax" },
};
