import { expect, it } from '@jest/globals';
import { Linking } from 'react-native';
import { deviceSystemSettings } from './systemSettings';

it("opens the app's page in the system settings", () => {
  deviceSystemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
