import type { InvoiceClient } from "@traslia/shared/contract/invoices";
import { getCountryName, SPAIN_COUNTRY_CODE } from "@traslia/shared/domain/countries";
import type { Language } from "@traslia/shared/domain/languages";
import type { ContentStack } from "pdfmake/interfaces";
import { INVOICE_TEXTS } from "./invoice-texts";

export function buildClientBlock(client: InvoiceClient, language: Language): ContentStack {
  const { name, taxId, taxIdType, address, countryCode } = client;
  const texts = INVOICE_TEXTS[language];
  const details = [
    taxId && `${texts.taxIdTypes[taxIdType]} ${taxId}`,
    address,
    countryCode !== SPAIN_COUNTRY_CODE && getCountryName(countryCode, language),
  ];
  return {
    stack: [{ text: texts.client, style: "label" }, { text: name, bold: true }, details.filter(Boolean).join("\n")],
  };
}
