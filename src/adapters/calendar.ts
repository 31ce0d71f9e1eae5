export interface CalendarEvent {
  title: string;
  /** ISO 8601 instants. */
  startsAt: string;
  endsAt: string;
  location: string;
  notes: string;
}

export interface Calendar {
  /** Opens the system's event editor with `event` filled in. Rejects where none can open. */
  openEventEditor(event: CalendarEvent): Promise<void>;
}
