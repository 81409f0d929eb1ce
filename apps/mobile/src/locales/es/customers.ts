export const customers = {
  agencies: {
    title: "Agencias",
    add: "Añadir agencia",
    emptyTitle: "Aún no hay agencias",
    emptyMessage: "Añade las agencias y conserjerías que te envían servicios.",
  },
  clients: {
    title: "Clientes",
    add: "Añadir cliente",
    emptyTitle: "Aún no hay clientes",
    emptyMessage: "Añade las empresas y personas a las que facturas.",
  },
  commissionRate: "Comisión",
  commissionRateHint: "Sobre el precio sin IVA de cada servicio finalizado.",
};
