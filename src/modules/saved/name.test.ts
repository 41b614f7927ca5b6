import { countNameCharacters, normalizeName, validateName } from "./name";

describe("normalizeName", () => {
  it("trims the name and collapses its whitespace", () => {
    expect(normalizeName("  USD \n rate\t")).toBe("USD rate");
  });

  it("composes accents", () => {
    expect(normalizeName("De\u0301ficit")).toBe("D\u00E9ficit");
  });
});

describe("countNameCharacters", () => {
  it.each(["e\u0301", "🇪🇺", "👩‍👩‍👧", " a "])("counts %j as one character", (text) => {
    expect(countNameCharacters(text)).toBe(1);
  });
});

describe("validateName", () => {
  it.each(["", "   ", "\n", "\u200B"])("rejects the blank name %j", (name) => {
    expect(validateName(name, [])).toBe("Enter a name.");
  });

  it("accepts 60 characters between spaces", () => {
    expect(validateName(` ${"🇪🇺".repeat(60)} `, [])).toBeNull();
  });

  it("rejects 61 characters", () => {
    expect(validateName("x".repeat(61), [])).toBe("Use 60 characters or fewer.");
  });

  it.each([
    ["usd rate", "USD rate"],
    [" USD  rate ", "USD rate"],
    ["DE\u0301FICIT", "D\u00E9ficit"],
    ["STRASSE", "Straße"],
    ["ΧΡΈΟΣ", "χρέος"],
  ])("rejects %j as a duplicate of %j", (name, reservedName) => {
    expect(validateName(name, [reservedName])).toBe("A selection with this name exists.");
  });

  it("accepts a name that differs by an accent", () => {
    expect(validateName("Déficit", ["Deficit"])).toBeNull();
  });
});
