import type { DocumentSummary } from "@traslia/shared/contract/alert-kinds";
import { DOCUMENT_TYPE_NAMES, formatOwnerName } from "@traslia/shared/domain/fleet/document-names";
import type { Language } from "@traslia/shared/domain/languages";
import { toCalendarDate } from "@traslia/shared/domain/time/local-time";
import type { MailMessage } from "../gateways/mail";

const TEXTS = {
  es: {
    subject: "Documentos por renovar",
    introduction: "Con un documento caducado no se pueden asignar servicios. Estos necesitan renovación:",
    expires: "caduca el",
    expired: "caducó el",
    link: "Ver los avisos",
  },
  en: {
    subject: "Documents to renew",
    introduction: "An expired document blocks new assignments. These need renewing:",
    expires: "expires on",
    expired: "expired on",
    link: "See the alerts",
  },
};

type ExpiryEmail = {
  documents: readonly DocumentSummary[];
  language: Language;
  today: string;
  companyName: string;
  publicUrl: string;
};

export function buildExpiryEmail({
  documents,
  language,
  today,
  companyName,
  publicUrl,
}: ExpiryEmail): Omit<MailMessage, "to"> {
  const texts = TEXTS[language];
  const lines = documents.map((document) => {
    const deadline = `${document.expiry < today ? texts.expired : texts.expires} ${toCalendarDate(document.expiry).toFormat("dd/MM/yyyy")}`;
    return `- ${formatOwnerName(document)} · ${DOCUMENT_TYPE_NAMES[language][document.type]}: ${deadline}`;
  });
  return {
    subject: `${texts.subject} (${documents.length}) · ${companyName}`,
    text: [texts.introduction, lines.join("\n"), `${texts.link}: ${publicUrl}/alerts`].join("\n\n"),
  };
}
