import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { generateApiFiles } from "./support/apiFiles";
import { runScript } from "./support/processes";

runScript(async () => {
  for (const { filePath, content } of await generateApiFiles()) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
    console.log(`Wrote ${filePath}`);
  }
});
