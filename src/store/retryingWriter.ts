const RETRY_DELAY_MS = 5000;

type Write = () => Promise<void>;

export interface RetryingWriter {
  /** Starts `write` and repeats it until it succeeds or a later write to `target` replaces it. */
  startWrite: (target: string, write: Write) => void;
  retryFailedWrites: () => void;
}

export function createRetryingWriter(
  onFailureChange: (hasFailedWrite: boolean) => void,
): RetryingWriter {
  const pendingWrites = new Map<string, Write>();
  const failedTargets = new Set<string>();
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function attemptWrite(target: string, write: Write): Promise<void> {
    const isSuccessful = await write().then(
      () => true,
      () => false,
    );
    if (pendingWrites.get(target) !== write) return;

    const hadFailedWrite = failedTargets.size > 0;
    if (isSuccessful) {
      pendingWrites.delete(target);
      failedTargets.delete(target);
    } else {
      failedTargets.add(target);
      retryTimeout ??= setTimeout(retryFailedWrites, RETRY_DELAY_MS);
    }
    const hasFailedWrite = failedTargets.size > 0;
    if (hasFailedWrite !== hadFailedWrite) onFailureChange(hasFailedWrite);
  }

  function retryFailedWrites(): void {
    clearTimeout(retryTimeout);
    retryTimeout = undefined;
    for (const [target, write] of pendingWrites) {
      if (failedTargets.has(target)) void attemptWrite(target, write);
    }
  }

  function startWrite(target: string, write: Write): void {
    pendingWrites.set(target, write);
    void attemptWrite(target, write);
  }

  return { startWrite, retryFailedWrites };
}
