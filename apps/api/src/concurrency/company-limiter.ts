import { DomainError } from "@traslia/shared/domain/errors";

const MAX_QUEUE_LENGTH = 256;
const DEFAULT_MAX_DELAY_MS = 2000;

type Waiter = { queuedAtMs: number; startTask: () => void };
type CompanyQueue = { activeCount: number; waiters: Waiter[] };

/** A semaphore that companies share. A free slot goes to the waiting company that holds the fewest. */
export class CompanyLimiter {
  private readonly queuesByCompanyId = new Map<string, CompanyQueue>();
  private activeCount = 0;

  constructor(
    private readonly maxActiveCount: number,
    private readonly maxActiveCountPerCompany: number,
  ) {}

  /** Sheds load: throws if the company's queue is full or slow. Work that must not fail omits this call and waits. */
  assertCapacity(companyId: string, maxDelayMs = DEFAULT_MAX_DELAY_MS): void {
    const waiters = this.queuesByCompanyId.get(companyId)?.waiters ?? [];
    const delayMs = waiters[0] ? performance.now() - waiters[0].queuedAtMs : 0;
    if (waiters.length < MAX_QUEUE_LENGTH && delayMs < maxDelayMs) return;
    const message = `${waiters.length} requests of this company have been queued for up to ${delayMs.toFixed(0)} ms`;
    throw new DomainError("SERVICE_UNAVAILABLE", message, { params: { retryAfterSeconds: 1 } });
  }

  async runTask<Result>(companyId: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queuesByCompanyId.get(companyId) ?? { activeCount: 0, waiters: [] };
    this.queuesByCompanyId.set(companyId, queue);
    await new Promise<void>((startTask) => {
      queue.waiters.push({ queuedAtMs: performance.now(), startTask });
      this.startNextTask();
    });
    try {
      return await task();
    } finally {
      this.activeCount -= 1;
      queue.activeCount -= 1;
      if (queue.activeCount + queue.waiters.length === 0) this.queuesByCompanyId.delete(companyId);
      this.startNextTask();
    }
  }

  private startNextTask(): void {
    if (this.activeCount === this.maxActiveCount) return;
    const [queue] = [...this.queuesByCompanyId.values()]
      .filter(({ activeCount, waiters }) => waiters.length > 0 && activeCount < this.maxActiveCountPerCompany)
      .sort(compareQueues);
    if (!queue) return;
    this.activeCount += 1;
    queue.activeCount += 1;
    queue.waiters.shift()!.startTask();
  }
}

function compareQueues(left: CompanyQueue, right: CompanyQueue): number {
  return left.activeCount - right.activeCount || left.waiters[0]!.queuedAtMs - right.waiters[0]!.queuedAtMs;
}
