import { buildLink, parseLink } from "./link";

it("restores the selection from its own link", () => {
  const selection = {
    seriesKeys: ["IRS.M.DE+IT.L", "EXR.D.USD"],
    range: { start: "2020-01-01", end: "2021-06-30" },
    view: "table",
    transformation: "yearOnYear",
  };

  expect(parseLink(buildLink(selection))).toEqual({ kind: "selection", selection });
});

it("reads a typed link in any letter case, with an unescaped plus", () => {
  expect(parseLink("Eurogauge://Series/?key=irs/m.it+de.l&range=max&view=MAP").selection).toEqual({
    seriesKeys: ["IRS.M.DE+IT.L"],
    range: "Max",
    view: "map",
  });
});

it.each([
  ["series", "1 to 20 series keys"],
  ["series?key=%3Cb%3E", "1 to 20 series keys"],
  ["series?key=X.A&range=2Y", "Its range"],
  ["series?key=X.A&start=2026-02-30&end=2026-03-31", "Its range"],
  ["series?key=X.A&start=2026-05-01&end=2026-03-31", "Its range"],
  ["series?key=X.A&view=pie", "Its view"],
  ["series?key=X.A&transformation=log", "a calculation"],
  ["basket?key=X.A", "does not lead to a series"],
])("explains what is wrong with %s", (path, expectedText) => {
  expect(parseLink(`eurogauge://${path}`)).toEqual({ kind: "invalid", message: expect.stringContaining(expectedText) });
});

it.each(["eurogauge://", "exp://127.0.0.1:8081"])("opens nothing for the launch URL %s", (url) => {
  expect(parseLink(url)).toEqual({ kind: "launch" });
});
