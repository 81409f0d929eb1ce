export const customers = {
  agencies: {
    title: "Agencies",
    add: "Add agency",
    emptyTitle: "No agencies yet",
    emptyMessage: "Add the agencies and concierges that send you services.",
  },
  clients: {
    title: "Clients",
    add: "Add client",
    emptyTitle: "No clients yet",
    emptyMessage: "Add the companies and people that you bill.",
  },
  commissionRate: "Commission",
  commissionRateHint: "On the price excluding VAT of each closed service.",
};
