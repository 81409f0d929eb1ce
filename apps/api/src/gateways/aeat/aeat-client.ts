import type { IncomingMessage } from "node:http";
import { request } from "node:https";
import { text } from "node:stream/consumers";
import type { AeatGateway } from "./aeat-gateway";
import { buildSubmissionXml } from "./build-submission-xml";
import { parseAeatResponse } from "./parse-aeat-response";

export const AEAT_TIMEOUT_MS = 60_000;

/** SOAP 1.1 over mTLS. `authorityPem` replaces Node's trusted authorities. */
export function createAeatClient(url: string, authorityPem?: string): AeatGateway {
  return {
    async submitRecords(submission) {
      try {
        const outgoingRequest = request(url, {
          method: "POST",
          headers: { "Content-Type": "text/xml; charset=utf-8", SOAPAction: '""' },
          key: submission.credentials.privateKeyPem,
          cert: submission.credentials.chainPem,
          ca: authorityPem,
          agent: false,
          signal: AbortSignal.timeout(AEAT_TIMEOUT_MS),
        });
        const response = await new Promise<IncomingMessage>((resolve, reject) =>
          outgoingRequest.on("response", resolve).on("error", reject).end(buildSubmissionXml(submission)),
        );
        return parseAeatResponse(await text(response), response.statusCode);
      } catch (error) {
        return { failure: "unreachable", message: (error as Error).message };
      }
    },
  };
}
