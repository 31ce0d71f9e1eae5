import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Reminders are local, but expo-notifications always adds the push entitlement, which the signing
 * profile would then need. Mods run in reverse order, so list this plugin before that one.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

export default withoutPushEntitlement;
