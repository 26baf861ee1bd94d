import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '@/core/time/instant';

const RUN_TIMEOUT_MS = 30 * SECOND_MS;

const runExclusively = pLimit(1);

/**
 * Serializes runs, because the background task can share a process with the foreground app.
 * The timeout releases the lock if a native call never settles.
 */
export function runWithQueueLock<Result>(run: () => Promise<Result>): Promise<Result> {
    return runExclusively(() => pTimeout(run(), { milliseconds: RUN_TIMEOUT_MS }));
}
