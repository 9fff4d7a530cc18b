import { execSync } from "node:child_process";

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? " --no-bytecode" : "";
const platforms = process.argv.length > 2 ? process.argv.slice(2) : ["web", "android", "ios"];

for (const platform of platforms) {
  execSync(`npx expo export --platform ${platform} --output-dir dist/${platform}${bytecode}`, {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
