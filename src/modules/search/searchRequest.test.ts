import { exceedsQueryLength, normalizeQuery, serializeSearchRequest } from "./searchRequest";

it("collapses the white space of a query", () => {
  expect(normalizeQuery("  us \n dollar ")).toBe("us dollar");
});

it("counts an emoji as one character of the query limit", () => {
  expect([exceedsQueryLength("💶".repeat(200)), exceedsQueryLength("a".repeat(201))]).toEqual([false, true]);
});

it("escapes the characters that have a meaning in a query string", () => {
  const request = serializeSearchRequest({ query: "r&d 5%", keyPattern: "EXR.B+D...." }, "all");

  expect(request).toBe("query=r%26d+5%25&keyPattern=EXR.B%2BD....&scheme=all");
});

it("sorts filter codes, so that their selection order does not matter", () => {
  const request = serializeSearchRequest({ query: "", frequencies: ["Q", "M"], areaCodes: ["IT", "DE"] }, "published");

  expect(request).toBe("frequency=M%2CQ&area=DE%2CIT&scheme=published");
});
