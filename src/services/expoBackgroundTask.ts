import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './types';

const TASK_NAME = 'extend-alert-queue';
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/** Call this while the entry module loads: the operating system runs the task without mounting any view. */
export function defineBackgroundTask(runTask: () => Promise<void>): BackgroundTask {
    defineTask(TASK_NAME, () =>
        runTask().then(
            () => BackgroundTaskResult.Success,
            () => BackgroundTaskResult.Failed,
        ),
    );
    return { register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }) };
}
