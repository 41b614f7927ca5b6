import { execFileSync } from "node:child_process";

// Jest cannot change the time zone of its own process.
const SCRIPT = `
  const { addToDate, parsePeriod } = require("./period.ts");
  const { formatPeriod } = require("../format/date.ts");
  const acrossClockChange = addToDate("2026-10-01", { days: 40 });
  console.log(parsePeriod("2024-S2").start, parsePeriod("2026-W53").start, formatPeriod("2027-01-07"), acrossClockChange);
`;

it.each(["Pacific/Pago_Pago", "Europe/Berlin", "Pacific/Kiritimati"])(
  "gives the same calendar days in %s",
  (timeZone) => {
    const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", SCRIPT], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    });

    expect(output.trim()).toBe("2024-07-01 2026-12-28 7 Jan 2027 2026-11-10");
  },
);
