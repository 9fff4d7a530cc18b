import { transformSync } from "@babel/core";
import { build, type Plugin } from "esbuild";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const BINARIES: Partial<Record<string, string>> = {
  "linux x64": "linux64-bin/hermes",
  "darwin x64": "osx-bin/hermes",
  "darwin arm64": "osx-bin/hermes",
  "win32 x64": "win64-bin/hermes.exe",
};
const binary = BINARIES[`${process.platform} ${process.arch}`];

export const hasHermes: boolean = binary !== undefined;

/** Metro follows this package's "react-native" field, where esbuild follows "browser". */
const nativeBuilds: Plugin = {
  name: "native builds",
  setup: ({ onLoad }) =>
    onLoad({ filter: /@exodus.*\.browser\.js$/ }, ({ path }) => ({
      contents: readFileSync(path.replace(/browser\.js$/, "native.js")),
    })),
};

/** Runs a TypeScript entry on the Hermes VM, with `input` as the global INPUT. Returns its prints. */
export async function runOnHermes(entry: string, input: unknown): Promise<string> {
  if (!binary) {
    throw new Error("hermes-engine-cli has no VM for this machine.");
  }
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: "iife",
    target: "es2019",
    supported: { "async-await": false },
    plugins: [nativeBuilds],
    logLevel: "error",
    banner: { js: `var INPUT = JSON.parse(${JSON.stringify(JSON.stringify(input))});` },
  });
  // This VM has no classes, and its let and const are not scoped to their block.
  const lowered = transformSync(outputFiles[0].text, {
    configFile: false,
    compact: true,
    plugins: ["@babel/plugin-transform-classes", "@babel/plugin-transform-block-scoping"],
  });
  const folder = mkdtempSync(join(tmpdir(), "hermes-"));
  try {
    writeFileSync(join(folder, "main.js"), lowered?.code ?? "");
    const vm = join("node_modules", "hermes-engine-cli", binary);
    return execFileSync(vm, ["-O", "-w", join(folder, "main.js")], {
      encoding: "utf8",
      maxBuffer: 1e8,
    });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
