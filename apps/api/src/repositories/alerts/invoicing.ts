import { getRenewalThreshold } from "@traslia/shared/domain/certificate-expiry";
import { isNotNull, lt, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/prepared-query";
import { certificates } from "../../db/schema/certificates";
import { invoices } from "../../db/schema/invoices";
import { services } from "../../db/schema/services";
import { verifactuQueues } from "../../db/schema/verifactu";
import { COMPANY_PLACEHOLDER, whereInCompany } from "../core/tenant-filter";
import { countPendingRecords } from "../verifactu-records";
import { defineAlertSource, MAX_ALERT_COUNT } from "./alert-source";
import { defineServiceAlertQuery } from "./service-alert-query";

const getExpiringCertificateQuery = definePreparedQuery((tx) =>
  tx
    .select({ targetId: certificates.id, details: { expiresAt: certificates.expiresAt } })
    .from(certificates)
    .where(whereInCompany(COMPANY_PLACEHOLDER, certificates, lt(certificates.expiresAt, sql.placeholder("threshold")))),
);

const getUncorrectedInvoicesQuery = definePreparedQuery((tx) =>
  tx
    .select({ targetId: invoices.id, details: { fullNumber: invoices.fullNumber } })
    .from(invoices)
    .where(whereInCompany(COMPANY_PLACEHOLDER, invoices, sql`${invoices.needsRecordCorrection}`))
    .orderBy(invoices.issueDate)
    .limit(MAX_ALERT_COUNT),
);

const getFailingQueueQuery = definePreparedQuery((tx) =>
  tx
    .select()
    .from(verifactuQueues)
    .where(whereInCompany(COMPANY_PLACEHOLDER, verifactuQueues, isNotNull(verifactuQueues.failure))),
);

export const invoicingAlerts = [
  defineAlertSource("certificate_expiring", "company:manage", ({ tx, companyId, now }) =>
    getExpiringCertificateQuery(tx).execute({ companyId, threshold: getRenewalThreshold(now) }),
  ),
  defineAlertSource(
    "rectification_due",
    "billing:manage",
    defineServiceAlertQuery({
      where: sql`${services.needsRectification}`,
      details: { invoiceId: sql<string>`${services.invoiceId}` },
    }),
  ),
  defineAlertSource("verifactu_correction_due", "billing:manage", ({ tx, companyId }) =>
    getUncorrectedInvoicesQuery(tx).execute({ companyId }),
  ),
  defineAlertSource("verifactu_submission_failed", "billing:manage", async (context) => {
    const [queue] = await getFailingQueueQuery(context.tx).execute({ companyId: context.companyId });
    return queue ? [{ targetId: queue.id, details: { pendingCount: await countPendingRecords(context) } }] : [];
  }),
];
