import { readFile } from "node:fs/promises";
import { generateApiFiles } from "./support/apiFiles";
import { manageDatabase } from "./support/backend";
import { buildNodeCommand, buildPythonCommand } from "./support/commands";
import { getDatabaseUrl } from "./support/environment";
import { findChromium, findPython } from "./support/prerequisites";
import { runCommand, runScript } from "./support/processes";
import { runTasks, selectTasks, type Tasks } from "./support/tasks";

async function checkApiDrift(): Promise<void> {
  for (const { filePath, content } of await generateApiFiles()) {
    if ((await readFile(filePath, "utf8")) !== content) {
      throw new Error(`${filePath} differs from the server's code: run \`npm run generate:api\`.`);
    }
  }
}

const CHECKS: Tasks = {
  eslint: () => runCommand(buildNodeCommand("eslint", ["--max-warnings", "0", "."])),
  prettier: () => runCommand(buildNodeCommand("prettier", ["--check", "--cache", "."])),
  tsc: () => runCommand(buildNodeCommand("tsc", ["--noEmit"])),
  knip: () => runCommand(buildNodeCommand("knip", [])),
  ruff: () => runCommand(buildPythonCommand("ruff", ["check", "."])),
  "ruff-format": () => runCommand(buildPythonCommand("ruff", ["format", "--check", "."])),
  mypy: () => runCommand(buildPythonCommand("mypy", [])),
  "api-drift": checkApiDrift,
  jest: () => runCommand(buildNodeCommand("jest", [])),
  pytest: () => runCommand(buildPythonCommand("pytest", [])),
  playwright: () => runCommand(buildNodeCommand("playwright", ["test"])),
};

/** Reports a missing prerequisite now, instead of minutes into the run. */
async function checkPrerequisites(checks: Tasks): Promise<void> {
  findPython();
  if (checks.playwright) findChromium();
  // Dropping the disposable test database proves that PostgreSQL accepts the connection.
  if (checks.playwright || checks.pytest) await manageDatabase("drop", getDatabaseUrl("_test"));
}

runScript(async () => {
  const checks = selectTasks(CHECKS);
  await checkPrerequisites(checks);
  await runTasks(checks);
});
