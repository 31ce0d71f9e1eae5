import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#FCFDFF';
const BRAND_COLOR = '#04275C';

/** The stores reject an upload whose number is not higher than the last one's. */
const BUILD_NUMBER = 2;

const CALENDAR_TEXTS = {
  'pt-BR': 'O Viço adiciona ao calendário a consulta que você escolher, e não lê seus eventos.',
  en: 'Viço adds the appointment you choose to your calendar, and does not read your events.',
};
const REMINDERS_APP_TEXTS = {
  'pt-BR': 'O Viço não lê nem altera o app Lembretes.',
  en: 'Viço neither reads nor changes the Reminders app.',
};

// App Store Connect requires a text for every protected API that a library links, even an unused
// one: motion for expo-location, and the Reminders app for expo-calendar.
const PERMISSION_TEXTS = {
  'pt-BR': {
    NSCameraUsageDescription:
      'O Viço usa a câmera para analisar sua pele. A foto nunca fica guardada.',
    NSPhotoLibraryUsageDescription:
      'O Viço analisa apenas a foto que você escolher. Ela nunca fica guardada.',
    NSLocationWhenInUseUsageDescription:
      'O Viço usa sua localização para mostrar profissionais por perto. Ela nunca fica guardada.',
    NSMotionUsageDescription: 'O Viço não lê nem guarda seus dados de movimento.',
    NSCalendarsUsageDescription: CALENDAR_TEXTS['pt-BR'],
    NSCalendarsFullAccessUsageDescription: CALENDAR_TEXTS['pt-BR'],
    NSRemindersUsageDescription: REMINDERS_APP_TEXTS['pt-BR'],
    NSRemindersFullAccessUsageDescription: REMINDERS_APP_TEXTS['pt-BR'],
  },
  en: {
    NSCameraUsageDescription: 'Viço uses the camera to analyse your skin. The photo is never kept.',
    NSPhotoLibraryUsageDescription: 'Viço analyses only the photo you choose. It is never kept.',
    NSLocationWhenInUseUsageDescription:
      'Viço uses your location to show professionals nearby. It is never kept.',
    NSMotionUsageDescription: 'Viço neither reads nor keeps your motion data.',
    NSCalendarsUsageDescription: CALENDAR_TEXTS.en,
    NSCalendarsFullAccessUsageDescription: CALENDAR_TEXTS.en,
    NSRemindersUsageDescription: REMINDERS_APP_TEXTS.en,
    NSRemindersFullAccessUsageDescription: REMINDERS_APP_TEXTS.en,
  },
};
const defaultTexts = PERMISSION_TEXTS['pt-BR'];
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Viço',
  slug: 'vico',
  // A new version discards the offline cache, whose response shapes may have changed.
  version: '2.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  locales: {
    'pt-BR': { ios: PERMISSION_TEXTS['pt-BR'] },
    en: { ios: PERMISSION_TEXTS.en },
  },
  ios: {
    bundleIdentifier: 'br.com.vico.app',
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The default is the Xcode project's name, which has lost the cedilla: "Vio".
      CFBundleName: 'Viço',
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'br.com.vico.app',
    versionCode: BUILD_NUMBER,
    // The offline cache holds skin data, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withReleaseSigning.ts',
    [
      'expo-calendar',
      {
        calendarPermission: defaultTexts.NSCalendarsUsageDescription,
        remindersPermission: defaultTexts.NSRemindersUsageDescription,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: defaultTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: defaultTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: defaultTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: defaultTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: defaultTexts.NSMotionUsageDescription,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: PAGE_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

export default config;
