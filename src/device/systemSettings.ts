import { Linking } from 'react-native';
import type { SystemSettings } from '@/adapters/systemSettings';

export const deviceSystemSettings: SystemSettings = {
  open: () => void Linking.openSettings(),
};
