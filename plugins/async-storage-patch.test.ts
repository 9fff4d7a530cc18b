import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

const PACKAGE = "node_modules/@react-native-async-storage/async-storage";
const JAVA = "android/src/main/java/com/reactnativecommunity/asyncstorage";

const installed = (path) => readFileSync(`${PACKAGE}/${path}`, "utf8");
const supplier = installed(`${JAVA}/ReactDatabaseSupplier.java`);

test("Android does not delete a database that failed to open", () => {
  const [ensureDatabase] = /boolean ensureDatabase\(\) \{.*?\n {2}\}/s.exec(supplier);
  expect(ensureDatabase).toContain("getWritableDatabase()");
  expect(ensureDatabase).not.toContain("deleteDatabase");
});

test("Android does not delete a database that it takes for corrupt", () => {
  expect(supplier).toContain(
    "super(context, DATABASE_NAME, null, DATABASE_VERSION, KEEP_DATABASE)",
  );
  expect(supplier).toContain("public void onCorruption(SQLiteDatabase db) {}");
});

test("every Android task answers its caller with what it threw", () => {
  const source = installed(`${JAVA}/AsyncStorageModule.java`);
  expect(new Set(source.match(/new GuardedAsyncTask.*/g))).toEqual(
    new Set(["new GuardedAsyncTask<Void, Void>(reportTo(callback)) {"]),
  );
  expect(source).toMatch(/handleException\(Exception e\) \{\s+callback\.invoke\(/);
});

test("iOS keeps a key whose file failed to read", () => {
  expect(installed("ios/RNCAsyncStorage.mm")).toMatch(
    /else if \(errorOut == NULL \|\| \*errorOut == nil\) \{[^}]*removeObjectForKey:key/,
  );
});

test("CocoaPods is told to compile the patched source, not to link Expo's precompiled copy", () => {
  const resolved = execFileSync(
    process.execPath,
    ["node_modules/expo/bin/autolinking", "resolve", "--platform", "apple", "--json"],
    { encoding: "utf8" },
  );
  const { name } = JSON.parse(installed("package.json"));
  expect(JSON.parse(resolved).configuration).toEqual({ buildFromSource: [name] });
});

test("the patch is applied by every install, with or without development packages", () => {
  const { scripts, dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
  expect(scripts.postinstall).toBe("patch-package --error-on-fail");
  expect(dependencies).toHaveProperty("patch-package");
});
