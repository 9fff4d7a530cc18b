const { withDangerousMod, withGradleProperties } = require("expo/config-plugins");
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

/** AsyncStorage's database stops at 6 MB unless this is set. */
const DATABASE_CAP = {
  type: /** @type {const} */ ("property"),
  key: "AsyncStorage_db_size_in_MB",
  value: "512",
};

/** Debug builds need INTERNET to reach Metro, so it is removed from release builds alone. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => {
  const capped = withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(
      (item) => item.type !== "property" || item.key !== DATABASE_CAP.key,
    );
    return { ...mod, modResults: [...others, DATABASE_CAP] };
  });
  return withDangerousMod(capped, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app", "src", "release");
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return mod;
    },
  ]);
};
