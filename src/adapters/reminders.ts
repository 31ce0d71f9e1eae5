export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** When it first fires, in the device's time zone. */
  firstTime: Date;
  /** It then repeats on that weekday and at that time. */
  isWeekly: boolean;
}

/** Local notifications. Nothing is sent to a push service. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it may still appear. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Makes `reminders` the only scheduled ones. iOS keeps at most 64. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Reports each reminder that the user opens, also one that launched the app. */
  subscribeToOpen(listener: (id: string) => void): () => void;
}
