import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { simpleParser, type Attachment } from "mailparser";
import { SMTPServer } from "smtp-server";
import { renderInboxPage } from "./render-inbox-page";

const HOST = "127.0.0.1";

export type ReceivedMessage = {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments: Attachment[];
};

/** Accepts mail on loopback, keeps it in memory and shows it at `inboxUrl`. */
export class FakeSmtpServer {
  /** `fail` answers each recipient with 451; `hang` never answers. */
  mode: "accept" | "fail" | "hang" = "accept";
  /** Addresses that are answered with 550. */
  readonly rejectedAddresses = new Set<string>();
  readonly messages: ReceivedMessage[] = [];

  private readonly inboxServer = createServer((_, response) =>
    response.setHeader("Content-Type", "text/html; charset=utf-8").end(renderInboxPage(this.messages)),
  );

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _, callback) => {
      if (this.mode === "hang") return;
      const responseCode = this.mode === "fail" ? 451 : this.rejectedAddresses.has(address) && 550;
      callback(responseCode ? Object.assign(new Error("Recipient refused"), { responseCode }) : null);
    },
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = "", text = "", replyTo, attachments }) => {
        const content = { replyTo: replyTo?.text, subject, text: text.trimEnd(), attachments };
        this.messages.push(...envelope.rcptTo.map(({ address }) => ({ ...content, to: address })));
        callback();
      }, callback);
    },
    // A client that times out resets its connection, which emits `error`.
  }).on("error", () => {});

  static async start(): Promise<FakeSmtpServer> {
    const server = new FakeSmtpServer();
    await once(server.smtpServer.listen(0, HOST), "listening");
    await once(server.inboxServer.listen(0, HOST), "listening");
    return server;
  }

  get url(): string {
    return `smtp://${HOST}:${(this.smtpServer.server.address() as AddressInfo).port}`;
  }

  get inboxUrl(): string {
    return `http://${HOST}:${(this.inboxServer.address() as AddressInfo).port}`;
  }

  listMessages(address: string): ReceivedMessage[] {
    return this.messages.filter(({ to }) => to === address);
  }

  async stop(): Promise<void> {
    this.inboxServer.close().closeAllConnections();
    await new Promise<void>((resolve) => this.smtpServer.close(resolve));
  }
}
