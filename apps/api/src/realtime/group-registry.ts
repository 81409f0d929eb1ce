import type { HubConnection } from "./hub-connection";
import type { HubGroup, HubMessage } from "./hub-message";
import { encodeEvent } from "./hub-protocol";

/** This instance's connections. Every key starts with the company id, so no group spans companies. */
export class GroupRegistry {
  private readonly connectionsByKey = new Map<string, Set<HubConnection>>();

  /** The connection stays in `group` until its socket closes. */
  addConnection(companyId: string, group: HubGroup, connection: HubConnection): void {
    if (!connection.isOpen) return;
    const key = `${companyId}:${group}`;
    const connections = this.connectionsByKey.get(key) ?? new Set();
    this.connectionsByKey.set(key, connections.add(connection));
    connection.socket.on("close", () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByKey.delete(key);
    });
  }

  /** Each connection receives its share of `messages` in one frame. */
  deliverMessages(messages: readonly HubMessage[]): void {
    const frames = new Map<HubConnection, string>();
    for (const { companyId, group, event } of messages) {
      const connections = this.connectionsByKey.get(`${companyId}:${group}`);
      if (!connections) continue;
      if (event.target === "sessionRevoked") {
        for (const connection of connections) connection.closeWithReason("unauthorized");
      } else {
        const record = encodeEvent(event);
        for (const connection of connections) frames.set(connection, (frames.get(connection) ?? "") + record);
      }
    }
    for (const [connection, frame] of frames) connection.sendFrame(frame);
  }
}
