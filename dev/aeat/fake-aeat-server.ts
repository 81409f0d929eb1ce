import { once } from "node:events";
import type { IncomingMessage, ServerResponse } from "node:http";
import { createServer } from "node:https";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import type { TLSSocket } from "node:tls";
import { createAeatClient } from "@traslia/api/gateways/aeat/aeat-client";
import type { AeatGateway } from "@traslia/api/gateways/aeat/aeat-gateway";
import type { Clock } from "@traslia/shared/domain/time/clock";
import { getLoopbackCredentials, getTestAuthorityPem } from "../certificates/test-certificates";
import { FakeAeatRegistry } from "./fake-aeat-registry";
import { buildFaultXml, buildResponseXml, parseRequestXml, type FakeAeatRequest } from "./fake-aeat-xml";

const MAX_RECORD_COUNT = 1000;
const TIMESTAMP_MARGIN_MS = 240_000;

type Exchange = FakeAeatRequest & { requestXml: string; responseXml: string };

/** The tax agency's VERI*FACTU service on loopback. It demands a client certificate from the test authority. */
export class FakeAeatServer {
  /** With `drop_response`, the records are stored and the connection closes unanswered; with `hang`, it stays open. */
  mode: "accept" | "server_fault" | "drop_response" | "hang" | "suspended" = "accept";
  waitSeconds = 60;
  readonly registry = new FakeAeatRegistry();
  private readonly exchanges: Exchange[] = [];
  private readonly server = createServer({ requestCert: true, rejectUnauthorized: true }, (request, response) =>
    this.handleRequest(request, response).catch(() =>
      response.end(buildFaultXml("Client", "Codigo[4102]. El XML no cumple el esquema.")),
    ),
  );

  /** The real client, trusting the test authority. */
  readonly gateway: AeatGateway = {
    submitRecords: (submission) =>
      createAeatClient(this.environment.AEAT_URL, getTestAuthorityPem()).submitRecords(submission),
  };

  private constructor(private readonly clock: Clock) {}

  static async start(clock: Clock): Promise<FakeAeatServer> {
    const aeat = new FakeAeatServer(clock);
    aeat.server.prependOnceListener("connection", () => {
      const { privateKeyPem: key, certificatePem: cert } = getLoopbackCredentials();
      aeat.server.setSecureContext({ key, cert, ca: getTestAuthorityPem() });
    });
    await once(aeat.server.listen(0, "127.0.0.1"), "listening");
    return aeat;
  }

  get environment(): Record<string, string> & { AEAT_URL: string } {
    return {
      AEAT_URL: `https://127.0.0.1:${(this.server.address() as AddressInfo).port}/VerifactuSOAP`,
      VERIFACTU_PRODUCER_NAME: "Productor de Pruebas S.L.",
      VERIFACTU_PRODUCER_TAX_ID: "B29000023",
      VERIFACTU_PRODUCER_ADDRESS: "Calle de Ejemplo 1, 29001 Málaga",
      VERIFACTU_DECLARATION_DATE: "2027-01-04",
      VERIFACTU_DECLARATION_LOCATION: "Málaga, España",
    };
  }

  listExchanges(companyId: string): Exchange[] {
    return this.exchanges.filter(({ records }) => records[0]?.SistemaInformatico.NumeroInstalacion === companyId);
  }

  async stop(): Promise<void> {
    await once(this.server.close(), "close");
  }

  private answerSubmission(submission: FakeAeatRequest, certificateSubject: string): string {
    const { issuer, records, hasIncident } = submission;
    if (this.mode === "server_fault") return buildFaultXml("Server", "Servicio no disponible temporalmente.");
    if (this.mode === "suspended") return buildFaultXml("Client", "Codigo[4141]. Su acceso ha sido suspendido.");
    if (records.length > MAX_RECORD_COUNT) return buildFaultXml("Client", "Codigo[4102]. Demasiados registros.");
    if (!certificateSubject.includes(issuer.NIF)) {
      return buildFaultXml("Client", "Codigo[4112]. El titular del certificado no puede actuar por este obligado.");
    }
    const verdicts = records.map((record) => {
      const ageMs = this.clock.now().getTime() - Date.parse(record.FechaHoraHusoGenRegistro!);
      return this.registry.registerRecord(record, !hasIncident && Math.abs(ageMs) > TIMESTAMP_MARGIN_MS);
    });
    return buildResponseXml(submission, verdicts, this.waitSeconds);
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { subject } = (request.socket as TLSSocket).getPeerX509Certificate()!;
    const requestXml = await text(request);
    const submission = parseRequestXml(requestXml);
    const responseXml = this.answerSubmission(submission, subject);
    this.exchanges.push({ ...submission, requestXml, responseXml });
    if (this.mode === "hang") return;
    if (this.mode === "drop_response") response.destroy();
    else response.setHeader("Content-Type", "text/xml; charset=utf-8").end(responseXml);
  }
}
