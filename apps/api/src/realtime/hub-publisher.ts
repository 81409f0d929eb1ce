import type { Pool } from "pg";
import type { Logger } from "pino";
import { createBatcher } from "./create-batcher";
import type { HubMessage } from "./hub-message";

export const HUB_CHANNEL = "traslia_hub";

const BATCH_INTERVAL_MS = 50;
/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. */
const MAX_PAYLOAD_BYTES = 7900;

export type HubPublisher = {
  /** Sends `messages` to every instance, this one included. */
  publish: (messages: readonly HubMessage[]) => void;
  /** Resolves once everything published so far has been sent. */
  flush: () => Promise<void>;
};

function encodePayloads(messages: readonly HubMessage[]): string[] {
  const chunks: string[][] = [];
  let freeByteCount = 0;
  for (const message of messages) {
    const json = JSON.stringify(message);
    const byteCount = Buffer.byteLength(json) + 1;
    if (byteCount > freeByteCount) {
      chunks.push([]);
      freeByteCount = MAX_PAYLOAD_BYTES;
    }
    chunks.at(-1)!.push(json);
    freeByteCount -= byteCount;
  }
  return chunks.map((chunk) => `[${chunk.join()}]`);
}

/** Notifies outside the writing transactions, because NOTIFY serialises the commits that contain it. */
export function createHubPublisher(pool: Pool, logger: Logger): HubPublisher {
  const enqueueMessages = createBatcher<HubMessage>(BATCH_INTERVAL_MS, async (messages) => {
    if (messages.length === 0) return;
    await pool
      .query("SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload", [
        HUB_CHANNEL,
        encodePayloads(messages),
      ])
      .catch((err: unknown) => logger.error({ err, messageCount: messages.length }, "NOTIFY of hub messages failed"));
  });
  return {
    publish(messages) {
      if (messages.length > 0) void enqueueMessages(messages);
    },
    flush: () => enqueueMessages([]),
  };
}
