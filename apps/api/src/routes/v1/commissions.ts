import { commissionEndpoints } from "@traslia/shared/contract/commissions";
import { listCommissionPage, listCommissions } from "../../repositories/commissions";
import { COMMISSION_TABLE } from "../../xlsx/commission-table";
import { exportTable } from "../../xlsx/export-table";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const commissionRoutes: Route[] = [
  bindEndpoint(commissionEndpoints.list, (context, { query }) => listCommissions(context, query)),
  bindMultiTransactionEndpoint(commissionEndpoints.exportList, (session, { query }) =>
    exportTable(session, COMMISSION_TABLE, query.language, (context, page) =>
      listCommissionPage(context, { ...query, ...page }),
    ),
  ),
];
