export interface DailyReminder {
  /** Scheduling an id again replaces the earlier reminder. */
  id: string;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

/** Local notifications. Nothing is sent to a push service. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it may still appear. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  schedule(reminder: DailyReminder): Promise<void>;
  cancel(id: string): Promise<void>;
}
