import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import { listDayRows } from "../../repositories/day-list";
import {
  assignServiceBatch,
  cancelServiceBatch,
  delayServiceBatch,
} from "../../use-cases/service-batches/change-service-batch";
import { printDayList } from "../../use-cases/service-batches/print-day-list";
import { repeatService } from "../../use-cases/service-batches/repeat-service";
import { DAY_LIST_TABLE } from "../../xlsx/day-list-table";
import { exportTable } from "../../xlsx/export-table";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const serviceBatchRoutes: Route[] = [
  bindEndpoint(serviceBatchEndpoints.assign, (context, { body }) => assignServiceBatch(context, body)),
  bindEndpoint(serviceBatchEndpoints.cancel, (context, { body }) => cancelServiceBatch(context, body)),
  bindEndpoint(serviceBatchEndpoints.delay, (context, { body }) => delayServiceBatch(context, body)),
  bindEndpoint(serviceBatchEndpoints.repeat, (context, { params, body }) => repeatService(context, params.id, body)),
  bindMultiTransactionEndpoint(serviceBatchEndpoints.exportDay, (session, { query }) =>
    exportTable(session, DAY_LIST_TABLE, query.language, (context, page) => listDayRows(context, query.date, page)),
  ),
  bindMultiTransactionEndpoint(serviceBatchEndpoints.printDay, (session, { query }) => printDayList(session, query)),
];
