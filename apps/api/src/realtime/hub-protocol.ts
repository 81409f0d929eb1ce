import type { HubEvent } from "@traslia/shared/contract/hub";
import { z } from "zod";

// The subset of SignalR's JSON hub protocol that needs no streaming or stateful reconnect.

const RECORD_SEPARATOR = "\u001e";

export const MESSAGE_TYPES = { invocation: 1, completion: 3, ping: 6, close: 7 } as const;

export const handshakeSchema = z.object({ protocol: z.literal("json"), version: z.literal([1, 2]) });

const invocationSchema = z.object({
  type: z.literal(MESSAGE_TYPES.invocation),
  invocationId: z.string().optional(),
  target: z.string(),
  arguments: z.array(z.unknown()),
});

export const clientMessageSchema = z.discriminatedUnion("type", [
  invocationSchema,
  z.object({ type: z.literal([MESSAGE_TYPES.ping, MESSAGE_TYPES.close]) }),
]);

export type Invocation = z.output<typeof invocationSchema>;

export function encodeRecord(record: object): string {
  return JSON.stringify(record) + RECORD_SEPARATOR;
}

export function encodeEvent({ target, argument }: HubEvent): string {
  return encodeRecord({ type: MESSAGE_TYPES.invocation, target, arguments: [argument] });
}

/** One frame can hold several records. Throws if any is incomplete or is not JSON. */
export function decodeFrame(frame: string): unknown[] {
  const records = frame.split(RECORD_SEPARATOR);
  if (records.pop() !== "") throw new SyntaxError("frame does not end with the record separator 0x1E");
  return records.map((record): unknown => JSON.parse(record));
}
