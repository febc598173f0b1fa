const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement, which the expo-notifications plugin always adds. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
