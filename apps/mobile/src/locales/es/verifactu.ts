export const verifactu = {
  kinds: {
    registration: "Registro de alta",
    correction: "Subsanación",
    annulment: "Registro de anulación",
  },
  statuses: {
    pending: "Sin enviar",
    accepted: "Aceptado",
    accepted_with_errors: "Aceptado con errores",
    rejected: "Rechazado",
  },
  answer: "Respuesta de la AEAT: {{errorMessage}} (error {{errorCode}})",
  pending_one: "{{count}} registro pendiente de enviar a la AEAT.",
  pending_other: "{{count}} registros pendientes de enviar a la AEAT.",
  failures: {
    unreachable: "No responde; se reintenta solo y puedes seguir facturando.",
    refused: "Ha rechazado el envío: {{failureMessage}}",
    suspended: "Ha suspendido el acceso de la empresa: contacta con ella antes de reintentar.",
    certificate: "El certificado digital no es válido: súbelo de nuevo en Ajustes.",
    not_configured: "El servidor no tiene configurada la conexión.",
  },
  submissionFailed: "El envío a la AEAT ha fallado",
  correctionDue: "Registro VERI*FACTU por subsanar",
  correct: "Subsanar registro",
  correctMessage:
    "Se enviará un registro nuevo con el nombre y el NIF actuales del cliente. La factura no cambia: si sus datos impresos son erróneos, rectifícala después.",
  resubmit: "Enviar subsanación",
  unregistered: "El cliente no figura en el censo",
  unregisteredHint: "Márcalo solo si su NIF y su nombre son correctos.",
  annul: "Anular factura",
  annulMessage:
    "Solo para una factura que nunca debió existir, como una prueba. No se puede deshacer. Para devoluciones o cambios de precio, rectifícala.",
  annulledBecause: "Motivo de la anulación: {{reason}}",
  declaration: "Declaración responsable",
  declarationDescription: "Del productor de este sistema de facturación",
  noDeclaration: "No hay declaración responsable",
};
