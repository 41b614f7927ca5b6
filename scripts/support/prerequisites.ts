import { existsSync } from "node:fs";
import path from "node:path";
import { SERVER_DIRECTORY } from "./environment";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findPython(): string {
  const executable = path.join(SERVER_DIRECTORY, ".venv/bin/python");
  if (!existsSync(executable))
    throw new Error("The server's packages are missing: run `poetry -C server install --compile`.");
  return executable;
}

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : directories.flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executable = candidates.find((candidate) => existsSync(candidate));
  if (!executable) throw new Error("Chromium is missing: install it, or set CHROMIUM_PATH to its executable.");
  return executable;
}
