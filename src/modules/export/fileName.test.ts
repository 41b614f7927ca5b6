import { buildFileName } from "./fileName";

it.each([
  ["USD rate", "USD rate_20270108.csv"],
  ["US dollar/Euro", "US dollar-Euro_20270108.csv"],
  ["Ανεργία", "Ανεργία_20270108.csv"],
  ["=1+1", "=1+1_20270108.csv"],
  ["<b>x</b>", "b-x-b_20270108.csv"],
  ["../a\\b", "a-b_20270108.csv"],
  ["..", "Eurogauge_20270108.csv"],
  ["a\n\tb\0c", "a b-c_20270108.csv"],
  ["Rates 📈", "Rates 📈_20270108.csv"],
])("names the file of %p %p", (name, expected) => {
  expect(buildFileName(name, "2027-01-08", "csv")).toBe(expected);
});

it.each([
  ["a", 241],
  ["ί", 60],
  ["📈", 60],
])("truncates a long run of %s to %i whole characters, within 255 bytes", (character, expectedCount) => {
  const fileName = buildFileName(character.repeat(300), "2027-01-08", "xlsx");

  expect(fileName).toBe(`${character.repeat(expectedCount)}_20270108.xlsx`);
});
