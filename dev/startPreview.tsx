import { createRoot } from 'react-dom/client';
import { registerApp } from '@/App';
import { browserFileSharing } from './adapters/fileSharing';
import { browserMap } from './adapters/map';
import { browserPhotoFiles } from './adapters/photoFiles';
import { browserReminders } from './adapters/reminders';
import { browserTokenStorage } from './adapters/tokenStorage';
import { disablePositionCache } from './disablePositionCache';
import { emulateFontScale } from './emulateFontScale';
import { PreviewPanel } from './PreviewPanel';

const parameters = new URLSearchParams(location.search);

// The browser tests run their own API, and pass its port in the URL.
const apiPort = Number(parameters.get('apiPort') ?? 3000);
const apiUrl = `http://${location.hostname}:${apiPort}`;

const fontScale = Number(parameters.get('fontScale') ?? 1);
if (fontScale !== 1) emulateFontScale(fontScale);
disablePositionCache();
registerApp({
  apiUrl,
  adapters: {
    calendar: { openEventEditor: () => Promise.reject(new Error('A browser has no calendar.')) },
    fileSharing: browserFileSharing,
    haptics: { play: () => undefined },
    map: browserMap,
    photoFiles: browserPhotoFiles,
    reminders: browserReminders,
    systemSettings: { open: () => alert('Change the permission in the browser’s site settings.') },
    tokenStorage: browserTokenStorage,
  },
});

// preview.css hides the panel on a narrow window.
const panel = document.getElementById('panel');
if (panel?.checkVisibility()) createRoot(panel).render(<PreviewPanel apiUrl={apiUrl} />);
