import configPlugins from "expo/config-plugins.js";

/** expo-notifications always asks for Apple's push entitlement, but timer alerts are local. */
export default function withoutRemotePush(config) {
  return configPlugins.withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
}
