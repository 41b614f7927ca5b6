export type Tasks = Record<string, () => Promise<void>>;

/** Returns the tasks that the command line names, or all of them if it names none. */
export function selectTasks(tasks: Tasks): Tasks {
  const names = process.argv.slice(2);
  const unknownName = names.find((name) => !Object.hasOwn(tasks, name));
  if (unknownName) throw new Error(`"${unknownName}" is not one of: ${Object.keys(tasks).join(", ")}`);
  return Object.fromEntries(Object.entries(tasks).filter(([name]) => names.length === 0 || names.includes(name)));
}

/** Runs every task, even after a failure, and prints a summary. */
export async function runTasks(tasks: Tasks): Promise<void> {
  const summaryLines: string[] = [];
  const failedNames: string[] = [];
  for (const [name, runTask] of Object.entries(tasks)) {
    console.log(`\n== ${name}`);
    const startedAt = Date.now();
    await runTask().catch((error: Error) => {
      console.error(error.message);
      failedNames.push(name);
    });
    const durationSeconds = Math.round((Date.now() - startedAt) / 1000);
    summaryLines.push(`${failedNames.includes(name) ? "FAIL" : "ok  "} ${name} (${durationSeconds} s)`);
  }
  console.log(`\n${summaryLines.join("\n")}`);
  if (failedNames.length > 0) throw new Error(`Failed: ${failedNames.join(", ")}`);
}
