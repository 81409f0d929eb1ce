import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import {
  getSeriesKind,
  SERIES_FIELDS,
  SERIES_KINDS,
  type SeriesKind,
} from "@traslia/shared/domain/invoices/invoice-types";
import type { CompanyRow } from "../../db/schema/companies";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { findLastInSeries } from "../../repositories/invoices";
import { loadCertificate } from "../certificates/load-certificate";
import { getVerifactuConfig } from "../verifactu/get-verifactu-config";
import { lockChain, type ChainContext } from "./run-in-chain-transaction";

async function assertSeriesChange(
  context: ChainContext,
  kind: SeriesKind,
  changes: Partial<CompanyRow>,
): Promise<void> {
  const { series: seriesField, startNumber: startNumberField } = SERIES_FIELDS[kind];
  if (!(seriesField in changes || startNumberField in changes)) return;

  const settings = { ...context.company, ...changes };
  const series = settings[seriesField];
  const lastInvoice = await findLastInSeries(context, series);
  const isSharedName = SERIES_KINDS.some((other) => other !== kind && settings[SERIES_FIELDS[other].series] === series);
  if (isSharedName || (lastInvoice && getSeriesKind(lastInvoice.type) !== kind)) {
    const message = `Series ${series} belongs to another kind of invoice`;
    throw createValidationError({ field: seriesField, code: "DUPLICATE", message });
  }
  if (lastInvoice && startNumberField in changes) {
    throw new DomainError("SERIES_STARTED", `${startNumberField} cannot change: series ${series} has invoices`, {
      params: { series },
    });
  }
}

/** Refuses a change to the company that would break a series or the VERI*FACTU chain. */
export async function assertInvoicingSettingsChange(
  tenantContext: TenantContext,
  requestedChanges: Partial<CompanyRow>,
): Promise<void> {
  const context = await lockChain(tenantContext);
  const { company, chain } = context;
  const changes = pickChangedFields(company, requestedChanges);
  for (const kind of SERIES_KINDS) await assertSeriesChange(context, kind, changes);

  if (changes.taxId && chain.lastRecord) {
    throw new DomainError("TAX_ID_LOCKED", "taxId cannot change once VERI*FACTU records exist");
  }
  const year = getToday(context).slice(0, 4);
  if (changes.invoicingRegime === "verifactu") {
    getVerifactuConfig(context);
    await loadCertificate(context);
  } else if ("invoicingRegime" in changes && chain.lastRecord?.generatedAt.startsWith(year)) {
    throw new DomainError("REGIME_LOCKED", `invoicingRegime must stay verifactu until the end of ${year}`);
  }
}
