import type { Quote } from "@traslia/shared/contract/quotes";
import type { TenantContext } from "../../db/tenant-context";
import type { QuoteDocument } from "../../pdf/quote-pdf";
import { getCompanyBranding } from "../../repositories/company-branding";
import { clientRepository } from "../../repositories/customers";

export async function loadQuoteDocument(context: TenantContext, quote: Quote): Promise<QuoteDocument> {
  const client = await clientRepository.get(context, quote.clientId);
  return { quote, client, ...(await getCompanyBranding(context)) };
}
