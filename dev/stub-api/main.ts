import { parseArgs } from "node:util";
import { startStubApi } from "./server";

const { values } = parseArgs({ options: { port: { type: "string", default: "0" } } });

void startStubApi({ port: Number(values.port) }).then(({ url }) => {
  console.log(`Stub API:      ${url}`);
  console.log(`Set a fault:   curl -X PUT '${url}/fault?path=/latest&status=500&delayMs=2000'`);
  console.log(`Clear a fault: curl -X PUT ${url}/fault`);
});
