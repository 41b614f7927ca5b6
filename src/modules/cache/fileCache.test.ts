import { createFakeCacheFiles } from "../../../dev/adapters/fakeCacheFiles";
import { createFileCache } from "./fileCache";

const API_URL = "https://api.example";

function buildEntry(requestKey) {
  const metadata = { memberKeys: null, sourceName: "", fetchedAt: "", isStale: false, cachedAt: 0, lifetimeMs: 1 };
  return { requestKey, payload: "x".repeat(1_000), ...metadata };
}

it("evicts the oldest entries past the size cap", async () => {
  const cache = createFileCache(createFakeCacheFiles(), API_URL, 2_500);

  await cache.writeEntries(["a", "b", "a", "c"].map(buildEntry));

  const entries = await Promise.all(["a", "b", "c"].map(cache.readEntry));
  expect(entries.map((entry) => entry?.requestKey)).toEqual(["a", undefined, "c"]);
});

it.each(['{"requestKey":"a","pay', '{"other":1}'])("treats the file content %s as a miss", async (text) => {
  const cache = createFileCache({ ...createFakeCacheFiles(), readText: async () => text }, API_URL);

  expect(await cache.readEntry("a")).toBeNull();
});

it("does not serve the entries of another API address", async () => {
  const files = createFakeCacheFiles();
  await createFileCache(files, "https://sample.example").writeEntries([buildEntry("a")]);

  expect(await createFileCache(files, API_URL).readEntry("a")).toBeNull();
});
