export const availability = {
  shifts: "Weekly shifts",
  editShifts: "Edit shifts",
  noShifts: "No shifts: available at any time.",
  shiftsHint:
    "The agenda warns when a service falls outside these shifts. One from 22:00 to 06:00 ends on the next day.",
  addShift: "Add shift",
  removeShift: "Remove shift",
  startTime: "From",
  endTime: "To",
  restDay: "Day off",
  allDay: "Available all day",
  absences: {
    title: "Absences",
    add: "Add absence",
    emptyMessage: "Holidays, days off and leave.",
  },
  absence: "Absence",
  reasons: {
    holiday: "Holiday",
    day_off: "Day off",
    leave: "Leave",
    other: "Other reason",
  },
  firstDay: "First day",
  lastDay: "Last day",
};
