import { capitalizeText, getFormatter } from "@traslia/shared/domain/formatter";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import type { Language } from "@traslia/shared/domain/languages";
import { getAmountToCollect, isPaidOnBoard } from "@traslia/shared/domain/money/amount-to-collect";
import { countPassengers } from "@traslia/shared/domain/services/passengers";
import type { Content } from "pdfmake/interfaces";
import type { ServiceRow } from "../db/schema/services";
import type { CompanyBranding } from "../repositories/company-branding";
import { COMMON_TEXTS } from "../texts/common-texts";
import { VOUCHER_TEXTS } from "../texts/passenger-texts";
import type { RenderedPdf } from "./lay-out-pdf";
import { PDF_COLORS, PDF_TABLE_LAYOUT } from "./pdf-styles";
import { renderPdf } from "./render-pdf";

export type VoucherDocument = CompanyBranding & {
  service: ServiceRow;
  /** The status link. */
  url: string;
  agencyName?: string;
  language: Language;
};

function describePayment({ service, company, language }: VoucherDocument): string {
  const { paymentMethod } = service;
  if (!isPaidOnBoard(paymentMethod)) return VOUCHER_TEXTS.nothingToPay[language];
  const amount = getAmountToCollect(service);
  const { formatAmount } = getFormatter(language)(company.timeZone);
  return [VOUCHER_TEXTS[paymentMethod][language], amount && formatAmount(amount)].filter(Boolean).join(": ");
}

function buildLinkSection({ url, company: { phone }, language }: VoucherDocument): Content {
  const instructions: Content[] = [
    { text: VOUCHER_TEXTS.follow[language], style: "heading" },
    VOUCHER_TEXTS.followHint[language],
    {
      text: VOUCHER_TEXTS.openLink[language],
      link: url,
      color: PDF_COLORS.primary,
      decoration: "underline",
      marginTop: 6,
    },
    phone ? { text: `${VOUCHER_TEXTS.help[language]} ${formatPhone(phone)}`, bold: true, marginTop: 14 } : [],
  ];
  return {
    columns: [{ width: "auto", qr: url, eccLevel: "M", fit: 150 }, instructions],
    columnGap: 24,
    marginTop: 28,
    unbreakable: true,
  };
}

/** For the passenger: it shows a price only if the passenger pays the driver. */
export function renderVoucherPdf(document: VoucherDocument): Promise<RenderedPdf> {
  const { service, company, logo, language } = document;
  const { formatDate, formatTime } = getFormatter(language)(company.timeZone);
  const rows = [
    [COMMON_TEXTS.pickup, service.pickup],
    [COMMON_TEXTS.dropoff, service.dropoff],
    [VOUCHER_TEXTS.passenger, service.passengers[0]?.name],
    [COMMON_TEXTS.passengers, countPassengers(service.passengers)],
    [VOUCHER_TEXTS.flight, service.flightNumber],
    [VOUCHER_TEXTS.luggage, service.luggageCount],
    [VOUCHER_TEXTS.childSeats, service.childSeatCount],
    [COMMON_TEXTS.agency, document.agencyName],
    [COMMON_TEXTS.reference, service.externalReference],
    [VOUCHER_TEXTS.payment, describePayment(document)],
  ] as const;
  const body = rows
    .filter(([, value]) => value)
    .map(([label, value]) => [
      { text: label[language], style: "label", marginTop: 3 },
      { text: String(value), fontSize: 12 },
    ]);
  const day = `${capitalizeText(formatDate(service.start, "weekday"))} ${formatDate(service.start)}`;

  return renderPdf({
    company,
    logo,
    language,
    title: VOUCHER_TEXTS.title[language],
    reference: service.contractNumber,
    content: [
      { text: `${COMMON_TEXTS.start[language]} (${VOUCHER_TEXTS.localTime[language]})`, style: "label" },
      { text: `${day} · ${formatTime(service.start)}`, fontSize: 22, bold: true, marginBottom: 12 },
      { table: { widths: [110, 389], body }, layout: PDF_TABLE_LAYOUT },
      buildLinkSection(document),
    ],
  });
}
