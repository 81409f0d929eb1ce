import { FakeSmtpServer } from "@traslia/dev/mail/fake-smtp-server";
import { afterAll, expect, it } from "vitest";
import { createMailGateway } from "./mail";

const smtp = await FakeSmtpServer.start();
afterAll(() => smtp.stop());

const mailFrom = "Traslia <avisos@test.example>";
const message = { to: "ana@test.example", subject: "Factura <b>nº 1</b>", text: "Adjuntamos la factura." };

it("delivers a message with its attachment, which the inbox page shows as text", async () => {
  const attachment = { filename: "A-1.pdf", content: Buffer.from("%PDF-1.7"), contentType: "application/pdf" };
  await createMailGateway({ smtpUrl: smtp.url, mailFrom }).sendMail({ ...message, attachments: [attachment] });

  expect(smtp.listMessages(message.to)).toMatchObject([{ ...message, attachments: [attachment] }]);
  expect(await (await fetch(smtp.inboxUrl)).text()).toContain("Factura &lt;b&gt;nº 1");
});

it.each([
  ["fail", "451"],
  ["hang", "ETIMEDOUT"],
] as const)("reports a server in mode %s", async (mode, expectedCode) => {
  smtp.mode = mode;
  const smtpUrl = mode === "hang" ? `${smtp.url}?socketTimeout=300` : smtp.url;
  await expect(createMailGateway({ smtpUrl, mailFrom }).sendMail(message)).rejects.toMatchObject({
    code: "MAIL_FAILED",
    message: expect.stringContaining(expectedCode),
  });
});

it("reports missing configuration", async () => {
  await expect(createMailGateway({ mailFrom }).sendMail(message)).rejects.toMatchObject({
    code: "MAIL_NOT_CONFIGURED",
  });
});
