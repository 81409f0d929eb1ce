import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";

/** The client-generated ids of requests that took effect. */
export const processedRequests = defineTenantTable("processed_requests", { receivedAt: instant().notNull() });
