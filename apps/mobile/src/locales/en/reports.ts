export const reports = {
  title: "Reports",
  groupBy: "Group",
  byDimension: "By {{dimension}}",
  metric: "Charted figure",
  chartTitle: "{{metric}} by {{dimension}}",
  shownCount: "{{shownCount}} of {{rowCount}}",
  dimensions: { month: "Month", client: "Client", agency: "Agency", driver: "Driver", vehicle: "Vehicle" },
  withoutRecord: { client: "No client", agency: "No agency", driver: "No driver", vehicle: "No vehicle" },
  metrics: { revenue: "Revenue", serviceCount: "Services", km: "Km", expenses: "Expenses" },
  revenueNote:
    "Revenue excludes $t(invoices.taxName) and covers closed services and cancellation fees, invoiced or not.",
  emptyTitle: "No activity in this period",
  emptyMessage: "Reports add up closed services. Try another period.",
};
