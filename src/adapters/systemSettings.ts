export interface SystemSettings {
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  open(): void;
}
