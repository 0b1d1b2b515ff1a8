import { addDays as addCalendarDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";

// Calendar dates are "YYYY-MM-DD" texts, so no time zone or daylight change can move one.

const WEEKDAYS = ["SUNDAY", "MONDAY", "TUESDAY", "WEDNESDAY", "THURSDAY", "FRIDAY", "SATURDAY"];

function partsOf(date) {
  const [year, month, day] = date.split("-").map(Number);
  return [year, month - 1, day];
}

export function isCalendarDate(text) {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && isExists(...partsOf(text));
}

/** The date on this device's calendar at a moment. */
export function calendarDate(moment) {
  return lightFormat(moment, "yyyy-MM-dd");
}

export function localNoon(date) {
  return new Date(...partsOf(date), 12);
}

export function startOfDate(date) {
  return new Date(...partsOf(date)).getTime();
}

export function addDays(date, days) {
  return calendarDate(addCalendarDays(localNoon(date), days));
}

export function daysBetween(from, to) {
  return differenceInCalendarDays(localNoon(to), localNoon(from));
}

/** 0 is Sunday. */
export function weekdayOf(date) {
  return localNoon(date).getDay();
}

export function weekdayName(date) {
  return WEEKDAYS[weekdayOf(date)];
}

export function shortDate(date) {
  return lightFormat(localNoon(date), "MM/dd/yy");
}

export function clockTime(moment) {
  return lightFormat(moment, "h:mm a");
}

export function dateAndTime(moment) {
  return lightFormat(moment, "MM/dd/yy h:mm a");
}

export function labelDates(prepDate, shelfLifeDays) {
  const expiresOn = addDays(prepDate, shelfLifeDays);
  return { expiresOn, killDay: weekdayName(expiresOn) };
}
