const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, which local reminders do not need. Mods run
 * in reverse order, so app.json lists this plugin before expo-notifications.
 */
module.exports = function withoutIosPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
