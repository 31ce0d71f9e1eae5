import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#FCFDFF';
const BRAND_COLOR = '#04275C';

const PERMISSION_TEXTS = {
  'pt-BR': {
    NSCameraUsageDescription:
      'O Viço usa a câmera para analisar sua pele. A foto nunca fica guardada.',
    NSPhotoLibraryUsageDescription:
      'O Viço analisa apenas a foto que você escolher. Ela nunca fica guardada.',
    NSLocationWhenInUseUsageDescription:
      'O Viço usa sua localização para mostrar profissionais por perto. Ela nunca fica guardada.',
  },
  en: {
    NSCameraUsageDescription: 'Viço uses the camera to analyse your skin. The photo is never kept.',
    NSPhotoLibraryUsageDescription: 'Viço analyses only the photo you choose. It is never kept.',
    NSLocationWhenInUseUsageDescription:
      'Viço uses your location to show professionals nearby. It is never kept.',
  },
};
const defaultTexts = PERMISSION_TEXTS['pt-BR'];
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Viço',
  slug: 'vico',
  version: '1.0.0',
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
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'br.com.vico.app',
    // The offline cache holds skin data, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  plugins: [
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
        motionUsagePermission: false,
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
