import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { constants } from "node:os";
import { setTimeout } from "node:timers/promises";
import { loadEnvironmentFile } from "./environment";

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export type Variables = Record<string, string>;

export interface Command {
  /** Identifies the command in messages. */
  name: string;
  executable: string;
  args: string[];
  directory: string;
  /** Added to the environment of this process. */
  variables?: Variables;
}

const runningProcesses = new Set<ChildProcess>();

function spawnCommand({ executable, args, directory, variables }: Command, stdio: StdioOptions): ChildProcess {
  const child = spawn(executable, args, { cwd: directory, env: { ...process.env, ...variables }, stdio });
  runningProcesses.add(child);
  return child.on("close", () => runningProcesses.delete(child));
}

function describeExit(command: Command, child: ChildProcess): string {
  return `${command.name} exited with ${child.signalCode ?? `code ${child.exitCode}`}`;
}

/** Runs `command` on this terminal. */
export async function runCommand(command: Command): Promise<void> {
  const child = spawnCommand(command, "inherit");
  await once(child, "close");
  if (child.exitCode !== 0) throw new Error(describeExit(command, child));
}

/** Runs `command` silently and returns its standard output. On failure, its standard error is the message. */
export async function captureCommand(command: Command): Promise<string> {
  const child = spawnCommand(command, ["ignore", "pipe", "pipe"]);
  let output = "";
  let errorOutput = "";
  child.stdout?.setEncoding("utf8").on("data", (text) => (output += text));
  child.stderr?.setEncoding("utf8").on("data", (text) => (errorOutput += text));
  await once(child, "close");
  if (child.exitCode !== 0) throw new Error(errorOutput.trim() || describeExit(command, child));
  return output;
}

/** Starts `command` in the background and waits until `readinessUrl` answers. */
export async function startService(command: Command, readinessUrl: string): Promise<void> {
  const child = spawnCommand(command, ["ignore", "ignore", "inherit"]);
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!(await fetch(readinessUrl, { signal }).catch(() => null))?.ok) {
    if (!runningProcesses.has(child)) throw new Error(describeExit(command, child));
    if (signal.aborted)
      throw new Error(`${command.name} did not answer at ${readinessUrl} in ${STARTUP_TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export async function stopProcesses(): Promise<void> {
  const exits = [...runningProcesses].map((child) => {
    child.kill();
    return once(child, "close");
  });
  await Promise.all(exits);
}

/** Runs a script's `main`, prints an error as its message alone, and leaves no process running. */
export function runScript(main: () => Promise<void>): void {
  let isExiting = false;
  const exitScript = async (exitCode: number, message?: string): Promise<void> => {
    if (isExiting) return;
    isExiting = true;
    if (message) console.error(message);
    await stopProcesses();
    process.exit(exitCode);
  };
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  // `main` goes on during the shutdown, and can start another process.
  process.on("exit", () => runningProcesses.forEach((child) => child.kill()));
  loadEnvironmentFile();
  main().then(
    () => exitScript(0),
    (error: Error) => exitScript(1, error.message),
  );
}
