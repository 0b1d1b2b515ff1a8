import configPlugins from "expo/config-plugins.js";

const PROPERTY = "AsyncStorage_db_size_in_MB";

/** Android caps AsyncStorage at 6 MB, which a few thousand recipes outgrow. */
export default function withLargerStorage(config, { megabytes }) {
  return configPlugins.withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter(({ key }) => key !== PROPERTY),
      { type: "property", key: PROPERTY, value: String(megabytes) },
    ];
    return gradle;
  });
}
