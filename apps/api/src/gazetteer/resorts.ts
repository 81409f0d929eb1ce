/** Frequent transfer destinations that are neither a municipality nor a GeoNames town. Coordinates are approximate. */
export const RESORTS = [
  { name: "Puerto Banús", municipalityCode: "29069", lat: 36.49, lng: -4.954 },
  { name: "Nueva Andalucía", municipalityCode: "29069", lat: 36.5, lng: -4.96 },
  { name: "La Cala de Mijas", municipalityCode: "29070", lat: 36.504, lng: -4.68 },
  { name: "Arroyo de la Miel", municipalityCode: "29025", lat: 36.601, lng: -4.536 },
  { name: "Sotogrande", municipalityCode: "11033", lat: 36.287, lng: -5.298 },
  { name: "Novo Sancti Petri", municipalityCode: "11015", lat: 36.355, lng: -6.165 },
  { name: "Palma de Mallorca", municipalityCode: "07040", lat: 39.569, lng: 2.65 },
  { name: "Costa Adeje", municipalityCode: "38001", lat: 28.088, lng: -16.735 },
] as const;
