import type { RequestInterceptor, SyncTestDevice } from '@/dev/testing/syncTestDevice';

class InjectedFault extends Error {}

/** `drop` loses the paused request or response. `kill` ends the app before a write. */
export type Fault = 'drop' | 'kill';

/** A real sync that pauses before each request and each response, so syncs interleave repeatably. */
export class SteppedSync {
  isFinished = false;
  hasFailed = false;
  private readonly pausedSteps: ((fault?: Fault) => void)[] = [];
  private onPause: () => void = () => undefined;
  private completion: Promise<void> | undefined;

  constructor(private readonly device: SyncTestDevice) {}

  /** Runs to the next pause or to the end. `kill` takes effect after `writeCount` more writes. */
  async advance(fault?: Fault, writeCount = 0): Promise<void> {
    if (fault === 'kill') this.failWritesAfter(writeCount);
    const nextPause = new Promise<void>((resolve) => (this.onPause = resolve));
    this.completion ??= this.runToCompletion();
    for (const resume of this.pausedSteps.splice(0)) resume(fault);
    await Promise.race([nextPause, this.completion]);
    this.failWritesAfter(Infinity);
  }

  private failWritesAfter(writeCount: number): void {
    let remainingCount = writeCount;
    this.device.beforeWrite = (): void => {
      remainingCount -= 1;
      if (remainingCount < 0) throw new InjectedFault();
    };
  }

  private pause(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.pausedSteps.push((fault) =>
        fault === 'drop' ? reject(new InjectedFault()) : resolve(),
      );
      this.onPause();
    });
  }

  private async runToCompletion(): Promise<void> {
    const intercept: RequestInterceptor = async (_method, send) => {
      await this.pause();
      const response = await send();
      await this.pause();
      return response;
    };
    try {
      await this.device.sync({ intercept });
    } catch (error) {
      const cause = error instanceof Error ? (error.cause ?? error) : error;
      if (!(cause instanceof InjectedFault)) throw error;
      this.hasFailed = true;
      await this.device.restart();
    }
    this.isFinished = true;
  }
}
