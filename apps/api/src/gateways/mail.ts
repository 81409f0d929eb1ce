import { DomainError } from "@traslia/shared/domain/errors";
import { createTransport } from "nodemailer";

/** Per step of the SMTP conversation. Below the app's request timeout, so that a silent server is reported as such. */
const SMTP_TIMEOUT_MS = 10_000;

export type MailMessage = {
  to: string;
  replyTo?: string;
  subject: string;
  /** Plain text, so that users' text needs no escaping. */
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
};

export type MailGateway = {
  isConfigured: boolean;
  /** Rejects with `MAIL_NOT_CONFIGURED` or `MAIL_FAILED`. Call it with no transaction open. */
  sendMail: (message: MailMessage) => Promise<void>;
};

export function createMailGateway({ smtpUrl, mailFrom }: { smtpUrl?: string; mailFrom?: string }): MailGateway {
  if (!smtpUrl || !mailFrom) {
    return {
      isConfigured: false,
      sendMail: () => Promise.reject(new DomainError("MAIL_NOT_CONFIGURED", "SMTP_URL and MAIL_FROM must both be set")),
    };
  }
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    isConfigured: true,
    async sendMail(message) {
      await transport
        .sendMail({ ...message, from: mailFrom })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The server's reply is omitted because it can quote the recipient's address.
          throw new DomainError("MAIL_FAILED", `SMTP delivery failed with code ${error.responseCode ?? error.code}`);
        });
    },
  };
}
