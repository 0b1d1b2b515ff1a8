import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addDays,
  calendarDate,
  daysBetween,
  isCalendarDate,
  labelDates,
  localNoon,
  shortDate,
  startOfDate,
} from "../dates.js";
import { PREP_HISTORY_DAYS, retentionAt } from "../retention.js";

const LABELS = [
  ["America/New_York", "2027-03-13T23:30-05:00", 1, "03/14/27 SUNDAY"],
  ["America/New_York", "2027-11-07T00:30-04:00", 1, "11/08/27 MONDAY"],
  ["America/Chicago", "2027-01-10T09:00-06:00", 3, "01/13/27 WEDNESDAY"],
  ["America/Havana", "2027-03-13T23:30-05:00", 1, "03/14/27 SUNDAY"],
  ["Pacific/Kiritimati", "2027-12-31T00:10+14:00", 0, "12/31/27 FRIDAY"],
  ["Pacific/Pago_Pago", "2027-03-01T23:50-11:00", 365, "02/29/28 TUESDAY"],
];

for (const [zone, moment, days, expected] of LABELS) {
  test(`in ${zone}, prepared at ${moment} for ${days} days ends ${expected}`, () => {
    process.env.TZ = zone;
    const { expiresOn, killDay } = labelDates(calendarDate(Date.parse(moment)), days);
    assert.equal(`${shortDate(expiresOn)} ${killDay}`, expected);
  });
}

test("in Los Angeles the date turns over at its own midnight, not at 17:00", () => {
  process.env.TZ = "America/Los_Angeles";
  const dates = ["08T17:00", "08T23:59", "09T00:00"].map((time) =>
    calendarDate(Date.parse(`2027-01-${time}-08:00`)),
  );
  assert.deepEqual(dates, ["2027-01-08", "2027-01-08", "2027-01-09"]);
});

test("in Chicago a date that goes through the picker three times stays the same", () => {
  process.env.TZ = "America/Chicago";
  const picked = (date) => calendarDate(localNoon(date).getTime());
  assert.equal(picked(picked(picked("2027-01-08"))), "2027-01-08");
  assert.equal(startOfDate("2027-01-08"), Date.parse("2027-01-08T00:00-06:00"));
  assert.equal(daysBetween("2027-03-13", "2027-03-15"), 2);
});

test("only a day that exists is a calendar date", () => {
  const texts = ["2028-02-29", "2027-02-29", "2027-13-01", "2027-1-8", "2027-01-08T00:00", ""];
  assert.deepEqual(texts.filter(isCalendarDate), ["2028-02-29"]);
});

test("the copy reaches back over the whole prep history in every time zone", () => {
  for (const [zone, moment] of LABELS) {
    process.env.TZ = zone;
    const now = Date.parse(moment);
    assert.ok(retentionAt(now).prep.least <= addDays(calendarDate(now), -PREP_HISTORY_DAYS), zone);
  }
});
