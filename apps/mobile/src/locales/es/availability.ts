export const availability = {
  shifts: "Turnos semanales",
  editShifts: "Editar turnos",
  noShifts: "Sin turnos: está disponible a cualquier hora.",
  shiftsHint:
    "La agenda avisa si un servicio queda fuera de estos turnos. Uno de 22:00 a 06:00 termina al día siguiente.",
  addShift: "Añadir turno",
  removeShift: "Quitar turno",
  startTime: "Desde",
  endTime: "Hasta",
  restDay: "Descanso",
  allDay: "Disponible todo el día",
  absences: {
    title: "Ausencias",
    add: "Añadir ausencia",
    emptyMessage: "Vacaciones, días libres y bajas.",
  },
  absence: "Ausencia",
  reasons: {
    holiday: "Vacaciones",
    day_off: "Día libre",
    leave: "Baja o permiso",
    other: "Otro motivo",
  },
  firstDay: "Primer día",
  lastDay: "Último día",
};
