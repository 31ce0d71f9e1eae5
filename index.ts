import { registerApp } from '@/App';
import { getApiUrl } from '@/device/apiUrl';
import { deviceCalendar } from '@/device/calendar';
import { deviceFileSharing } from '@/device/fileSharing';
import { deviceHaptics } from '@/device/haptics';
import { deviceMap } from '@/device/map';
import { devicePhotoFiles } from '@/device/photoFiles';
import { deviceReminders } from '@/device/reminders';
import { deviceSystemSettings } from '@/device/systemSettings';
import { deviceTokenStorage } from '@/device/tokenStorage';

registerApp({
  apiUrl: getApiUrl(),
  adapters: {
    calendar: deviceCalendar,
    fileSharing: deviceFileSharing,
    haptics: deviceHaptics,
    map: deviceMap,
    photoFiles: devicePhotoFiles,
    reminders: deviceReminders,
    systemSettings: deviceSystemSettings,
    tokenStorage: deviceTokenStorage,
  },
});
