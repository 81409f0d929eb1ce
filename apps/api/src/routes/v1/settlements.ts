import { settlementEndpoints as endpoints } from "@traslia/shared/contract/settlement-endpoints";
import { renderSettlementPdf } from "../../pdf/settlement-pdf";
import { getCompanyBranding } from "../../repositories/company-branding";
import {
  getSettlementDetail,
  getSettlementSummary,
  listSettlementItems,
  listSettlements,
} from "../../repositories/settlements";
import { markSettlementPaid, voidSettlement } from "../../use-cases/settlements/close-settlement";
import { issueSettlements } from "../../use-cases/settlements/issue-settlements";
import { listPendingSettlements, previewSettlements } from "../../use-cases/settlements/preview-settlements";
import { exportTable } from "../../xlsx/export-table";
import { SETTLEMENT_ITEM_TABLE, SETTLEMENT_TABLE } from "../../xlsx/settlement-tables";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const settlementRoutes: Route[] = [
  bindEndpoint(endpoints.list, (context, { query }) => listSettlements(context, query)),
  bindEndpoint(endpoints.getSummary, getSettlementSummary),
  bindMultiTransactionEndpoint(endpoints.exportList, (session, { query }) =>
    exportTable(session, SETTLEMENT_TABLE, query.language, (context, page) =>
      listSettlements(context, { ...query, ...page }),
    ),
  ),
  bindEndpoint(endpoints.listPending, (context, { query }) => listPendingSettlements(context, query)),
  bindEndpoint(endpoints.preview, async (context, { query }) => (await previewSettlements(context, query))[0]!),
  bindEndpoint(endpoints.get, (context, { params }) => getSettlementDetail(context, params.id)),
  bindMultiTransactionEndpoint(endpoints.getPdf, async (session, { params, query }) => {
    const document = await session.runInTransaction(async (context) => ({
      settlement: await getSettlementDetail(context, params.id),
      ...(await getCompanyBranding(context)),
    }));
    return renderSettlementPdf(document, query.language);
  }),
  bindMultiTransactionEndpoint(endpoints.exportItems, (session, { params, query }) =>
    exportTable(session, SETTLEMENT_ITEM_TABLE, query.language, (context, page) =>
      listSettlementItems(context, params.id, page),
    ),
  ),
  bindEndpoint(endpoints.issue, async (context, { body }) => {
    const [settlement] = await issueSettlements(context, body);
    return getSettlementDetail(context, settlement!.id);
  }),
  bindEndpoint(endpoints.issueAll, async (context, { body }) => ({ items: await issueSettlements(context, body) })),
  bindEndpoint(endpoints.markPaid, (context, { params, body }) => markSettlementPaid(context, params.id, body)),
  bindEndpoint(endpoints.void, (context, { params, body }) => voidSettlement(context, params.id, body)),
];
