import type { HubConnection } from "./hub-connection";
import { clientMessageSchema, decodeFrame, handshakeSchema, MESSAGE_TYPES, type Invocation } from "./hub-protocol";

type FrameCallbacks = { onHandshake: () => void; onInvocation: (invocation: Invocation) => void };

/** Decodes what the client sends. A malformed frame closes this connection only. */
export function receiveFrames(connection: HubConnection, { onHandshake, onInvocation }: FrameCallbacks): void {
  let hasReceivedHandshake = false;

  function handleRecord(record: unknown): void {
    if (!connection.isOpen) return;
    if (!hasReceivedHandshake) {
      handshakeSchema.parse(record);
      hasReceivedHandshake = true;
      return onHandshake();
    }
    const message = clientMessageSchema.parse(record);
    if (message.type === MESSAGE_TYPES.invocation) onInvocation(message);
    else if (message.type === MESSAGE_TYPES.close) connection.socket.close();
  }

  connection.socket.on("message", (data: Buffer) => {
    try {
      decodeFrame(data.toString()).forEach(handleRecord);
    } catch {
      connection.closeWithReason("invalid_message");
    }
  });
}
