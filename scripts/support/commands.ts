import { mkdirSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from "./environment";
import { findPython } from "./prerequisites";
import type { Command, Variables } from "./processes";

export const PREVIEW_PROJECT = "dev/preview";

/** Builds the command for the executable `name` of an installed npm package. */
export function buildNodeCommand(name: string, args: string[], variables?: Variables): Command {
  const executable = path.join(ROOT_DIRECTORY, "node_modules/.bin", name);
  return { name, executable, args, directory: ROOT_DIRECTORY, variables };
}

export function buildPythonCommand(moduleName: string, args: string[], variables?: Variables): Command {
  const moduleArgs = ["-m", moduleName, ...args];
  return { name: moduleName, executable: findPython(), args: moduleArgs, directory: SERVER_DIRECTORY, variables };
}

export function buildExpoCommand(args: string[], variables: Variables): Command {
  // Online, Expo CLI contacts its maker's API before it starts.
  return buildNodeCommand("expo", args, { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1", ...variables });
}

export function buildExportCommand(args: string[], apiUrl: string): Command {
  // Metro's cache, under TMPDIR, keeps an inlined EXPO_PUBLIC_API_URL after it changes. Each URL gets its own cache.
  const temporaryDirectory = path.join(tmpdir(), `eurogauge-export-${apiUrl.replace(/\W/g, "_")}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  return buildExpoCommand(["export", ...args], { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: temporaryDirectory });
}
