import type { HubConnection } from "./hub-connection";
import { encodeRecord, MESSAGE_TYPES, type Invocation } from "./hub-protocol";

export function handleInvocation(connection: HubConnection, { invocationId }: Invocation): void {
  if (invocationId)
    connection.sendFrame(encodeRecord({ type: MESSAGE_TYPES.completion, invocationId, error: "NOT_FOUND" }));
}
