import type { WebSocket } from "ws";
import type { Actor } from "../db/tenant-context";
import type { AccessTokenClaims } from "../security/access-tokens";
import { encodeRecord, MESSAGE_TYPES } from "./hub-protocol";

const HANDSHAKE_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_INTERVAL_MS = 14_000;
const IDLE_TIMEOUT_MS = 90_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const PING_RECORD = encodeRecord({ type: MESSAGE_TYPES.ping });

const ALLOW_RECONNECT_BY_REASON = {
  token_expired: true,
  server_stopping: true,
  unavailable: true,
  unauthorized: false,
  invalid_message: false,
};

/** One client's socket, with its identity, timeouts and send limit. */
export class HubConnection {
  claims?: AccessTokenClaims;
  /** Set once the handshake is accepted. Any earlier message would fail the client's `start()`. */
  actor?: Actor;
  private readonly openedAtMs = performance.now();
  private lastReceivedAtMs = this.openedAtMs;
  private lastSentAtMs = this.openedAtMs;

  constructor(readonly socket: WebSocket) {
    socket.on("message", () => (this.lastReceivedAtMs = performance.now()));
    // `ws` closes the socket after an error, such as an oversized frame. Without a listener the process would end.
    socket.on("error", () => undefined);
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  acceptHandshake(actor: Actor): void {
    this.actor = actor;
    this.sendFrame(encodeRecord({}));
  }

  sendFrame(frame: string): void {
    if (!this.actor || !this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) return this.socket.terminate();
    this.lastSentAtMs = performance.now();
    this.socket.send(frame);
  }

  closeWithReason(error: keyof typeof ALLOW_RECONNECT_BY_REASON): void {
    if (!this.isOpen) return;
    const closeMessage = { type: MESSAGE_TYPES.close, error, allowReconnect: ALLOW_RECONNECT_BY_REASON[error] };
    this.socket.send(encodeRecord(this.actor ? closeMessage : { error }));
    this.socket.close();
  }

  /** `now` is the injected clock's, which token expiry follows. Timeouts follow the monotonic clock. */
  checkDeadlines(now: Date): void {
    const monotonicMs = performance.now();
    const deadlineMs = this.actor ? this.lastReceivedAtMs + IDLE_TIMEOUT_MS : this.openedAtMs + HANDSHAKE_TIMEOUT_MS;
    if (monotonicMs > deadlineMs) this.socket.terminate();
    else if (this.claims && this.claims.exp * 1000 <= now.getTime()) this.closeWithReason("token_expired");
    else if (monotonicMs - this.lastSentAtMs >= KEEP_ALIVE_INTERVAL_MS) this.sendFrame(PING_RECORD);
  }
}
