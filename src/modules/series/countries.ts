export interface Country {
  /** ISO 3166-1 alpha-2, which nearly all datasets use. */
  code: string;
  /** ISO 3166-1 alpha-3, which the AME dataset uses. */
  alpha3Code: string;
  name: string;
}

const COUNTRY_ROWS = [
  ["AT", "AUT", "Austria"],
  ["BE", "BEL", "Belgium"],
  ["BG", "BGR", "Bulgaria"],
  ["HR", "HRV", "Croatia"],
  ["CY", "CYP", "Cyprus"],
  ["CZ", "CZE", "Czechia"],
  ["DK", "DNK", "Denmark"],
  ["EE", "EST", "Estonia"],
  ["FI", "FIN", "Finland"],
  ["FR", "FRA", "France"],
  ["DE", "DEU", "Germany"],
  ["GR", "GRC", "Greece"],
  ["HU", "HUN", "Hungary"],
  ["IE", "IRL", "Ireland"],
  ["IT", "ITA", "Italy"],
  ["LV", "LVA", "Latvia"],
  ["LT", "LTU", "Lithuania"],
  ["LU", "LUX", "Luxembourg"],
  ["MT", "MLT", "Malta"],
  ["NL", "NLD", "Netherlands"],
  ["PL", "POL", "Poland"],
  ["PT", "PRT", "Portugal"],
  ["RO", "ROU", "Romania"],
  ["SK", "SVK", "Slovakia"],
  ["SI", "SVN", "Slovenia"],
  ["ES", "ESP", "Spain"],
  ["SE", "SWE", "Sweden"],
] as const;

/** The 27 member states, sorted by name. */
export const EU_COUNTRIES: Country[] = COUNTRY_ROWS.map(([code, alpha3Code, name]) => ({ code, alpha3Code, name }));

/** The changing composition first, then the fixed compositions from newest to oldest. */
export const EURO_AREA_CODES = ["U2", "I10", "I9", "I8"];

export const NON_EURO_COUNTRY_CODES = ["CZ", "DK", "HU", "PL", "RO", "SE"];

export function findEuCountry(areaCode: string): Country | undefined {
  return EU_COUNTRIES.find(({ code, alpha3Code }) => areaCode === code || areaCode === alpha3Code);
}
