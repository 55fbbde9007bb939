import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, but the app's notifications are all local. */
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
