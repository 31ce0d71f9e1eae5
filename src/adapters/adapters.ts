import { createContext, use } from 'react';
import type { Calendar } from './calendar';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { MapAdapter } from './map';
import type { PhotoFiles } from './photoFiles';
import type { Reminders } from './reminders';
import type { SystemSettings } from './systemSettings';
import type { TokenStorage } from './tokenStorage';

/** The platform services that an entry point passes to the app. */
export interface Adapters {
  calendar: Calendar;
  fileSharing: FileSharing;
  haptics: Haptics;
  map: MapAdapter;
  photoFiles: PhotoFiles;
  reminders: Reminders;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider.');
  return adapters;
}
