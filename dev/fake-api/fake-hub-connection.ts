import type { PingReceipt } from "@traslia/shared/contract/locations";

/** A hub connection for component tests: it opens no socket, sends no event and accepts every ping. */
export class FakeHubConnection {
  on(): void {}
  onclose(): void {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
  async invoke(): Promise<PingReceipt> {
    return { shouldStop: false };
  }
}
