import { getFormatter } from "@traslia/shared/domain/formatter";
import type { CompanyRow } from "../db/schema/companies";
import type { PasswordLinkPurpose } from "../db/schema/link-tokens";
import type { UserRow } from "../db/schema/users";
import type { MailMessage } from "../gateways/mail";

const TEXTS = {
  es: {
    greeting: "Hola",
    invitation: {
      subject: "Tu invitación a Traslia",
      instruction: "Te han invitado a Traslia. Abre este enlace para elegir tu contraseña:",
    },
    password_reset: {
      subject: "Restablece tu contraseña",
      instruction:
        "Abre este enlace para elegir una contraseña nueva. Si no lo has pedido, no hagas nada: la actual sigue valiendo.",
    },
    expiry: "Sirve una sola vez y caduca el",
    companyCode: "Código de empresa",
  },
  en: {
    greeting: "Hello",
    invitation: {
      subject: "Your invitation to Traslia",
      instruction: "You have been invited to Traslia. Open this link to choose your password:",
    },
    password_reset: {
      subject: "Reset your password",
      instruction:
        "Open this link to choose a new password. If you did not ask for it, do nothing: your current one still works.",
    },
    expiry: "It works once and expires on",
    companyCode: "Company code",
  },
};

export function buildPasswordLinkEmail(
  company: CompanyRow,
  user: UserRow,
  purpose: PasswordLinkPurpose,
  link: { url: string; expiresAt: string },
): MailMessage {
  const texts = TEXTS[user.language];
  const { formatDateTime } = getFormatter(user.language)(company.timeZone);
  return {
    to: user.email,
    subject: `${texts[purpose].subject} · ${company.name}`,
    text: [
      `${texts.greeting}, ${user.name}.`,
      texts[purpose].instruction,
      link.url,
      `${texts.expiry} ${formatDateTime(link.expiresAt)}.`,
      `${company.name}\n${texts.companyCode}: ${company.code}`,
    ].join("\n\n"),
  };
}
