import { request as requestHttp, type IncomingMessage } from "node:http";
import { request as requestHttps } from "node:https";
import { text } from "node:stream/consumers";
import type { VtcOperation } from "@traslia/shared/domain/vtc/vtc-failures";
import { buildPayloadXml } from "./build-payload-xml";
import { buildSignedEnvelope, type SignatureHash } from "./build-signed-envelope";
import { parseRegisterResponse } from "./parse-register-response";
import type { VtcRegisterGateway } from "./vtc-register-gateway";

/** Below the app's 15 s, so that a user who waits for one call receives its result. */
const DEFAULT_TIMEOUT_MS = 12_000;

const SOAP_ACTIONS: Record<VtcOperation, string> = {
  register: "AltaDeServicio",
  start: "Inicio",
  modify: "Modificacion",
  cancel: "Anulacion",
  query: "Consulta",
};

export function createVtcRegisterClient(
  url: string,
  signatureHash: SignatureHash,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): VtcRegisterGateway {
  const isSecure = new URL(url).protocol === "https:";
  return {
    async sendRequest(request, credentials, now) {
      let isConnected = false;
      try {
        const envelopeXml = buildSignedEnvelope(buildPayloadXml(request, now), credentials, signatureHash);
        const outgoingRequest = (isSecure ? requestHttps : requestHttp)(url, {
          method: "POST",
          headers: {
            "Content-Type": "text/xml; charset=utf-8",
            SOAPAction: `"http://www.fomento.org/VTCService/${SOAP_ACTIONS[request.operation]}"`,
          },
          // On a reused connection, a reset would not tell whether the request had arrived.
          agent: false,
          signal: AbortSignal.timeout(timeoutMs),
        });
        outgoingRequest.once("socket", (socket) =>
          socket.once(isSecure ? "secureConnect" : "connect", () => (isConnected = true)),
        );
        const response = await new Promise<IncomingMessage>((resolve, reject) =>
          outgoingRequest.on("response", resolve).on("error", reject).end(envelopeXml),
        );
        return parseRegisterResponse(request.operation, await text(response));
      } catch (error) {
        return { type: isConnected ? "no_reply" : "unreachable", message: (error as Error).message };
      }
    },
  };
}
