export const driverDay = {
  emptyTitle: "Hoy no tienes servicios",
  emptyMessage: "Cuando la oficina te asigne uno, aparecerá aquí.",
  countdown: "en {{minutes}} min",
  collect: "Cobrar {{amount}}",
  actions: {
    confirm: "Confirmar",
    start: "Iniciar servicio",
    close: "Finalizar servicio",
    decline: "Rechazar servicio",
  },
  startKmHint: "Lo que marca el cuentakilómetros al salir.",
  endKmHint: "Saliste con {{km}} km.",
  declineHint: "La oficina lo verá y asignará el servicio a otra persona.",
  continueAnyway: "Es correcto, continuar",
  warnings: {
    EARLY_START: "Faltan más de 3 horas para la recogida.",
    BELOW_LAST_READING: "Son menos km que la última lectura de este vehículo.",
    OTHER_SERVICE_STARTED: "Tienes otro servicio en curso.",
    LONG_TRIP: "El trayecto suma más de 1.000 km.",
  },
};
