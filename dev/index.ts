import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia reads CanvasKit when it is first imported, so the app loads only after it.
void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => import('./startPreview'));
