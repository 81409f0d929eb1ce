export const privacyNotice = {
  introduction:
    "La empresa de transporte con la que trabajas es la responsable de estos datos. Traslia no los usa para publicidad ni para rastrearte. Cuando la ley lo exige, comunica servicios al registro VTC y facturas a la Agencia Tributaria.",
  aspects: { data: "Qué se recoge", purpose: "Para qué", period: "Durante cuánto tiempo" },
  topics: {
    location: {
      title: "Ubicación",
      data: "La posición precisa del conductor, solo con un servicio en curso, también con la pantalla apagada.",
      purpose: "Para que la oficina coordine la flota y consulte el recorrido de un servicio.",
      period: "90 días, salvo que tu empresa fije otro plazo.",
    },
    contact: {
      title: "Datos de contacto",
      data: "Nombre, correo y teléfono de usuarios, conductores y clientes, y la dirección de facturación.",
      purpose: "Para darte acceso, asignar servicios y enviar avisos, presupuestos y facturas.",
      period: "Hasta que la empresa los borre, por su cuenta o porque se lo pidas.",
    },
    passengers: {
      title: "Pasajeros",
      data: "Nombre, teléfono, vuelo, recogida, destino y notas de la reserva.",
      purpose: "Para prestar el servicio y llevar la hoja de ruta obligatoria.",
      period: "Hasta que la empresa los borre. La hoja de ruta se conserva un año por ley.",
    },
    identifiers: {
      title: "Identificadores",
      data: "El de tu cuenta, el de cada sesión, el de tu cuenta de empresa si la usas, y los informes de error de la aplicación.",
      purpose: "Para mantener tu sesión, saber quién hizo cada cambio y corregir fallos.",
      period:
        "Las sesiones, 60 días desde su último uso. Los informes de error, un año. El resto, mientras exista tu cuenta.",
    },
    documents: {
      title: "Documentos, fotos e importes",
      data: "NIF, permisos de conducir, ausencias, gastos, incidencias y sus fotos, liquidaciones y facturas.",
      purpose: "Para comprobar que cada servicio cumple la normativa, pagarlo y facturarlo.",
      period:
        "Permisos y ausencias se borran con tu cuenta. Facturas, liquidaciones y justificantes se conservan por obligación mercantil y fiscal.",
    },
  },
  describePassengerPeriod: (monthCount: number): string =>
    `${monthCount} meses desde el servicio. Después solo queda el trayecto, sin identidad, y lo que figure en una factura.`,
  rightsTitle: "Tus derechos",
  rights:
    "Puedes pedir a la empresa una copia de tus datos, que los corrija o los borre, u oponerte a su uso. También puedes reclamar ante la Agencia Española de Protección de Datos.",
  device:
    "Al cerrar sesión se borran los datos guardados en este dispositivo, salvo lo que aún esté pendiente de enviar.",
};
