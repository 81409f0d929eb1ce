export const period = {
  choose: "Elegir periodo",
  from: "Desde",
  to: "Hasta",
  previousMonth: "Mes anterior",
  nextMonth: "Mes siguiente",
  thisWeek: "Esta semana",
  lastWeek: "Semana pasada",
  thisQuarter: "Este trimestre",
  lastQuarter: "Trim. anterior",
  thisYear: "Este año",
  lastYear: "Año pasado",
};
