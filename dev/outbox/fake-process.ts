import type { Random } from "../demo/random";

const PERCENTAGE_BY_FAULT = {
  crash: 1,
  failedWrite: 5,
  droppedRequest: 8,
  droppedResponse: 12,
  serverError: 6,
  rateLimit: 3,
  expiredToken: 6,
};

export type Fault = keyof typeof PERCENTAGE_BY_FAULT;

export const FAULTS = Object.keys(PERCENTAGE_BY_FAULT) as Fault[];

/** What a phone keeps across restarts of the app. */
export type FakeDevice = {
  storage: Map<string, string>;
  keychain: Map<string, string>;
  files: Map<string, string | Blob>;
  isOffline: boolean;
  /** Null turns faults off. */
  random: Random | null;
  injectedFaults: Set<Fault>;
};

/** One run of the app. After `kill`, none of its storage or network operations takes effect or returns. */
export class FakeProcess {
  isAlive = true;
  kill!: () => void;
  readonly termination = new Promise<"terminated">((resolve) => {
    this.kill = () => {
      this.isAlive = false;
      resolve("terminated");
    };
  });

  constructor(readonly device: FakeDevice) {}

  drawFault(fault: Fault): boolean {
    const isInjected = this.device.random?.pickBoolean(PERCENTAGE_BY_FAULT[fault]) ?? false;
    if (isInjected) this.device.injectedFaults.add(fault);
    return isInjected;
  }

  /** The process may crash just before or just after `operation`. */
  async runOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    await this.passCrashPoint();
    try {
      return await operation();
    } finally {
      await this.passCrashPoint();
    }
  }

  private async passCrashPoint(): Promise<void> {
    if (this.isAlive && this.drawFault("crash")) this.kill();
    if (!this.isAlive) await new Promise(() => undefined);
  }
}
