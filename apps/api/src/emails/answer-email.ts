import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { getFormatter } from "@traslia/shared/domain/formatter";
import type { Language } from "@traslia/shared/domain/languages";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import { ANSWER_NAMES } from "@traslia/shared/domain/transfer-requests/answer-names";
import type { AnswerKind } from "@traslia/shared/domain/transfer-requests/request-states";
import type { CompanyRow } from "../db/schema/companies";
import type { MailMessage } from "../gateways/mail";
import { COMMON_TEXTS } from "../texts/common-texts";

const TEXTS = {
  reason: { es: "Motivo", en: "Reason" },
  price: { es: "Precio con impuestos", en: "Price including tax" },
  fee: { es: "Gastos de cancelación con impuestos", en: "Cancellation fee including tax" },
  link: { es: "Ver el traslado", en: "See the transfer" },
};

type AnswerEmail = {
  request: TransferRequest;
  answerKind: AnswerKind;
  company: CompanyRow;
  language: Language;
  publicUrl: string;
};

export function buildAnswerEmail({
  request,
  answerKind,
  company,
  language,
  publicUrl,
}: AnswerEmail): Omit<MailMessage, "to"> {
  const { formatAmount, formatDateTime } = getFormatter(language)(company.timeZone);
  const { service } = request;
  const title = ANSWER_NAMES[language][answerKind];
  const [amountLabel, netAmount] =
    service?.stage === "cancelled" ? [TEXTS.fee, service.cancellationFee] : [TEXTS.price, service?.price];
  const rows = [
    [TEXTS.reason, request.answerReason],
    [COMMON_TEXTS.start, formatDateTime(request.start)],
    [COMMON_TEXTS.pickup, request.pickup],
    [COMMON_TEXTS.dropoff, request.dropoff],
    [COMMON_TEXTS.passengers, `${request.passengerCount} · ${request.passengerName}`],
    [COMMON_TEXTS.reference, request.externalReference],
    [amountLabel, service && netAmount && formatAmount(getGrossAmount(netAmount, service.vatRate))],
  ] as const;
  const paragraphs = [
    title,
    rows.flatMap(([label, value]) => (value ? `${label[language]}: ${value}` : [])).join("\n"),
    `${TEXTS.link[language]}: ${publicUrl}/requests/${request.id}?company=${company.code}`,
    [company.name, company.phone].filter(Boolean).join("\n"),
  ];
  return {
    replyTo: company.email ?? undefined,
    subject: [title, request.passengerName, formatDateTime(request.start)].join(" · "),
    text: paragraphs.join("\n\n"),
  };
}
