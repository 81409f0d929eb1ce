import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import type { Clock } from "@traslia/shared/domain/time/clock";
import { toZonedDateTime } from "@traslia/shared/domain/time/local-time";
import { getTestAuthorityPem } from "../certificates/test-certificates";
import { FakeVtcRegistry } from "./fake-vtc-registry";
import {
  buildFaultXml,
  buildResultXml,
  parseSignedRequest,
  type FakeVtcRequest,
  type FakeVtcResult,
} from "./fake-vtc-xml";

/** In every mode but `unreachable`, a request takes effect; the modes differ in its response. */
export const FAKE_VTC_MODES = ["accept", "unreachable", "slow", "drop_response", "server_fault"] as const;

type FakeVtcMode = (typeof FAKE_VTC_MODES)[number];
type Exchange = Omit<FakeVtcRequest, "certificate"> &
  Record<"soapAction" | "requestXml" | "responseXml" | "resultCode", string>;

/** The ministry's VTC register on loopback. Every unexpired certificate of the test authority is enrolled. */
export class FakeVtcRegisterServer {
  readonly registry = new FakeVtcRegistry();
  readonly exchanges: Exchange[] = [];
  /** Each request takes the first code, if there is one, instead of being processed. */
  forcedResultCodes: string[] = [];
  /** What a response waits for in mode `slow`. */
  waitForResponse = (): Promise<unknown> => setTimeout(5000);
  private currentMode: FakeVtcMode = "unreachable";
  private port = 0;
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response).catch((error: Error) =>
      response.writeHead(500).end(buildFaultXml("Client", error.message)),
    ),
  );

  private constructor(private readonly clock: Clock) {}

  static async start(clock: Clock): Promise<FakeVtcRegisterServer> {
    const register = new FakeVtcRegisterServer(clock);
    await register.setMode("accept");
    return register;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}/MFOM.Services.VTC.Server/VTCPort`;
  }

  get mode(): FakeVtcMode {
    return this.currentMode;
  }

  /** `unreachable` closes the port, so that the client's connection is refused. */
  async setMode(mode: FakeVtcMode): Promise<void> {
    this.currentMode = mode;
    if (mode === "unreachable" && this.server.listening) {
      this.server.close().closeAllConnections();
      await once(this.server, "close");
    } else if (mode !== "unreachable" && !this.server.listening) {
      await once(this.server.listen(this.port, "127.0.0.1"), "listening");
      this.port = (this.server.address() as AddressInfo).port;
    }
  }

  stop(): Promise<void> {
    return this.setMode("unreachable");
  }

  private getResult({ certificate, ...request }: FakeVtcRequest, localTime: string): FakeVtcResult {
    const senderTaxId = /^serialNumber=(.+)$/m.exec(certificate.subject)?.[1];
    const isEnrolled =
      certificate.verify(new X509Certificate(getTestAuthorityPem()).publicKey) &&
      new Date(certificate.validTo) > this.clock.now();
    if (!senderTaxId || !isEnrolled) return { resultCode: "84" };
    const resultCode = this.forcedResultCodes.shift();
    return resultCode ? { resultCode } : this.registry.handleCall({ ...request, senderTaxId, localTime });
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader("Content-Type", "text/xml; charset=utf-8");
    const requestXml = await text(request);
    const soapAction = String(request.headers.soapaction);
    const signedRequest = parseSignedRequest(requestXml, soapAction);
    const { operation, attributes } = signedRequest;
    const localTime = toZonedDateTime(this.clock.now(), "Europe/Madrid").toISO()!.slice(0, 19);
    const result = this.getResult(signedRequest, localTime);
    const responseXml = buildResultXml(operation, result, localTime);
    this.exchanges.push({ operation, attributes, soapAction, requestXml, responseXml, resultCode: result.resultCode });

    if (this.mode === "slow") await this.waitForResponse();
    if (this.mode === "drop_response") response.destroy();
    else if (this.mode === "server_fault") response.writeHead(500).end(buildFaultXml("Server", "Error interno"));
    else response.end(responseXml);
  }
}
