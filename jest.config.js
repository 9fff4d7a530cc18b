const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");

const SCRIPTS = "\\.[jt]sx?$";

const common = {
  // A global is slow to reach from inside Jest's sandbox.
  sandboxInjectedGlobals: ["Math"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Metro bundles its source, in which every gesture callback becomes a worklet.
    "handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts",
  },
  // These two are published as ES modules only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(ensure-string|@exodus|"),
  ),
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The platform presets expect a Babel config file, which this project does not need.
  transform: {
    [SCRIPTS]: [
      "babel-jest",
      {
        ...transform[SCRIPTS][1],
        caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true },
      },
    ],
  },
  testMatch: ["<rootDir>/**/*.test.tsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/testing/phone-setup.ts"],
});

module.exports = {
  collectCoverageFrom: [
    "{app,core,domain,features,math,shared}/**/*.{ts,tsx}",
    "!**/*.test.{ts,tsx}",
    // The browser tests run these.
    "!**/*.web.{ts,tsx}",
  ],
  coverageReporters: ["text-summary", "json-summary"],
  coverageThreshold: { global: { statements: 85, lines: 85, functions: 85, branches: 80 } },
  // The first test of a screen also waits for the compiler.
  testTimeout: 300_000,
  projects: [
    { ...common, displayName: "logic", transform, testMatch: ["<rootDir>/**/*.test.ts"] },
    phone("ios"),
    phone("android"),
  ],
};
