import { execSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const project = mkdtempSync(join(tmpdir(), "prebuild-"));
const generated = (path) => readFileSync(join(project, path), "utf8");
const manifest = (build) => generated(`android/app/src/${build}/AndroidManifest.xml`);

function permissions(xml, removed) {
  const tags = xml.match(/<uses-permission[^>]*>/g) ?? [];
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
}

function libraryManifests() {
  const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
  const paths = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  return paths.filter(existsSync).map((path) => readFileSync(path, "utf8"));
}

beforeAll(() => {
  for (const path of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  execSync("npx expo prebuild --no-install", {
    cwd: project,
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test("Android backup is off", () => {
  expect(manifest("main")).toContain('android:allowBackup="false"');
});

test("the release build removes every permission that the app or a library asks for", () => {
  const asked = permissions([manifest("main"), ...libraryManifests()].join(), false);
  const removed = permissions(manifest("main") + manifest("release"), true);
  expect(asked).toContain("INTERNET");
  expect(asked.filter((name) => !removed.includes(name))).toEqual([]);
});

test("a development build keeps INTERNET, for Metro", () => {
  expect(permissions(manifest("main") + manifest("debug"), true)).not.toContain("INTERNET");
});

test("the database cap is at least 256 MB", () => {
  expect(
    Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(generated("android/gradle.properties"))[1]),
  ).toBeGreaterThanOrEqual(256);
});

function iosFile(name) {
  const app = readdirSync(join(project, "ios"))
    .find((entry) => entry.endsWith(".xcodeproj"))
    .replace(".xcodeproj", "");
  return generated(`ios/${app}/${name}`);
}

test("the iOS app has the scene life cycle, without which iOS 27 stops it at launch", () => {
  expect(iosFile("Info.plist")).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
  expect(iosFile("AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
  expect(iosFile("AppDelegate.swift")).not.toContain("UIWindow(frame:");
});

test("the iOS app has the usage text that Save Image needs, and no other", () => {
  const plist = iosFile("Info.plist");
  expect(plist.match(/\w+UsageDescription/g)).toEqual(["NSPhotoLibraryAddUsageDescription"]);
  expect(plist).toMatch(/UsageDescription<\/key>\s*<string>[^<]*Save Image/);
});

test("the iOS app keeps its storage out of backups", () => {
  expect(iosFile("Info.plist")).not.toContain("RCTAsyncStorageExcludeFromBackup");
});
