export type BackgroundTask = () => Promise<void>;

/** The system is told that a task finished when it resolves, rejects or times out. */
export interface BackgroundScheduler {
  /** 'unavailable' when the system forbids background work. */
  schedulePeriodicTask(
    task: BackgroundTask,
  ): Promise<'scheduled' | 'unavailable'>;
  /** Sets the task that Android runs with no React tree. Call it from the entry point. */
  registerHeadlessTask(task: BackgroundTask): void;
}
