import { defineConfig } from "@playwright/test";

import { findChromium } from "@/scripts/chromium";

const port = Number(process.env.TEST_PORT ?? 4817);

export default defineConfig({
  testDir: "e2e",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx serve dist/web --listen tcp://127.0.0.1:${port} --no-clipboard --no-request-logging`,
    url: `http://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: "1" },
  },
});
