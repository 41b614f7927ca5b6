import { createFakeExports } from "../../../dev/adapters/fakeExports";
import { buildExportPath, deleteExpiredExports } from "./exportFiles";

const DAY_MS = 86_400_000;

async function createAdapterWithExports(...creationTimes) {
  const adapter = createFakeExports();
  for (const time of creationTimes)
    await adapter.writeFile(buildExportPath("Rates", "csv", time), `written at ${time}`);
  return adapter;
}

it("leaves an earlier export of the same name intact", async () => {
  const adapter = await createAdapterWithExports(1000, 2000);

  await adapter.shareFile(buildExportPath("Rates", "csv", 1000), "text/csv");

  expect(adapter.sharedFiles[0].content).toBe("written at 1000");
});

it("deletes only the exports that are a day old", async () => {
  const adapter = await createAdapterWithExports(1000, 2000);

  deleteExpiredExports(adapter, 1000 + DAY_MS);

  expect(adapter.listDirectoryNames()).toEqual(["2000"]);
});

it("continues after a directory that cannot be deleted", async () => {
  const adapter = await createAdapterWithExports(1000, 2000);
  jest.spyOn(adapter, "deleteDirectory").mockImplementationOnce(() => {
    throw new Error("permission denied");
  });

  deleteExpiredExports(adapter, 2 * DAY_MS);

  expect(adapter.listDirectoryNames()).toEqual(["1000"]);
});
