import pLimit from 'p-limit';

/** `isSuperseded` tells a running task that a newer one is waiting. */
export type LatestRunner = (task: (isSuperseded: () => boolean) => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, and skips a task if a newer one was submitted before it started. */
export function createLatestRunner(): LatestRunner {
    const runExclusively = pLimit(1);
    let latestTaskId = 0;
    return (task) => {
        const taskId = ++latestTaskId;
        const isSuperseded = () => taskId !== latestTaskId;
        return runExclusively(() => (isSuperseded() ? undefined : task(isSuperseded)));
    };
}
