export const privacy = {
  title: "Privacidad",
  dayCount_one: "{{count}} día.",
  dayCount_other: "{{count}} días.",
  personalData: "Datos personales",
  exportData: "Exportar sus datos",
  eraseData: "Borrar sus datos",
  eraseTitle: "¿Borrar los datos de {{name}}?",
  confirmErasure: "Borrar para siempre",
  erased: "Datos borrados",
  deactivateFirst: "Para borrar sus datos, desactiva antes el usuario.",
  eraseUserMessage:
    "Se borran su nombre, contacto, documentos, ausencias y posiciones. Se conservan sus gastos y liquidaciones, y las hojas de ruta durante un año. No se puede deshacer.",
  retention: {
    title: "Conservación de datos",
    description: "Cuánto tiempo se guardan posiciones y pasajeros",
    days: "días",
    months: "meses",
    locations: "Conservar las posiciones",
    locationsHint: "Pasado este plazo, las posiciones y los recorridos se borran para siempre.",
    passengers: "Conservar los datos de pasajeros",
    passengersHint:
      "Pasado este plazo desde el servicio, nombres, teléfonos, vuelos y notas se borran para siempre. Mínimo 13 meses, por la hoja de ruta. Vacío: no se borran solos.",
  },
  passenger: {
    title: "Datos de un pasajero",
    description: "Expórtalos o bórralos cuando lo pida",
    name: "Nombre completo",
    nameHint: "Como figura en sus reservas. No importan mayúsculas ni tildes.",
    phoneHint: "Opcional. Excluye a quien se llame igual y tenga otro teléfono.",
    notFound: "Ninguna reserva lleva ese nombre. Comprueba en la agenda cómo está escrito.",
    counts: "Servicios: {{serviceCount}} · Otros registros: {{otherRecordCount}}",
    retainedUntil:
      "Tras el borrado, la hoja de ruta conserva el nombre hasta el {{date}}, por ley, y después lo pierde.",
    latestServices: "Últimos servicios",
    open: "Sin finalizar",
    eraseMessage:
      "Se borran su nombre, teléfono, vuelos y notas de todas sus reservas y del historial, y su ficha de cliente particular. Las facturas emitidas no cambian; emite antes las pendientes. No se puede deshacer.",
  },
  company: {
    title: "Exportar todos los datos",
    description: "Una copia completa de la empresa",
    contents:
      "Un archivo ZIP con todos los registros de la empresa en formato JSON, las facturas en PDF y los documentos y fotos. No incluye contraseñas ni claves.",
    warning: "Contiene datos personales. Guárdalo en un lugar seguro.",
    download: "Descargar la copia",
  },
};
