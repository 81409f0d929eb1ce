export const reports = {
  title: "Informes",
  groupBy: "Agrupar",
  byDimension: "Por {{dimension}}",
  metric: "Dato del gráfico",
  chartTitle: "{{metric}} por {{dimension}}",
  shownCount: "{{shownCount}} de {{rowCount}}",
  dimensions: { month: "Mes", client: "Cliente", agency: "Agencia", driver: "Conductor", vehicle: "Vehículo" },
  withoutRecord: { client: "Sin cliente", agency: "Sin agencia", driver: "Sin conductor", vehicle: "Sin vehículo" },
  metrics: { revenue: "Ingresos", serviceCount: "Servicios", km: "Km", expenses: "Gastos" },
  revenueNote:
    "Ingresos sin $t(invoices.taxName) de servicios finalizados y gastos de cancelación, estén o no facturados.",
  emptyTitle: "Sin actividad en este periodo",
  emptyMessage: "Los informes suman los servicios finalizados. Prueba con otro periodo.",
};
