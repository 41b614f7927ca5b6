import path from "node:path";
import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { buildPythonCommand } from "./commands";
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from "./environment";
import { captureCommand } from "./processes";

interface GeneratedFile {
  filePath: string;
  content: string;
}

/** Generates the OpenAPI document and the app's API types from the server's code. */
export async function generateApiFiles(): Promise<GeneratedFile[]> {
  const document = await captureCommand(buildPythonCommand("dev.openapi", []));
  const types = COMMENT_HEADER + astToString(await openapiTS(document));
  return [
    { filePath: path.join(SERVER_DIRECTORY, "openapi.json"), content: document },
    { filePath: path.join(ROOT_DIRECTORY, "src/modules/api/generated/schema.ts"), content: types },
  ];
}
