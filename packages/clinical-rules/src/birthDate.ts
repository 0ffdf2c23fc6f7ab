import { isCalendarDate } from './calendarDate';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Returns whether `birthDate` is a calendar date from 1900-01-01 to `today`, inclusive. */
export function isValidBirthDate(birthDate: string, today: string): boolean {
  return isCalendarDate(birthDate) && birthDate >= EARLIEST_BIRTH_DATE && birthDate <= today;
}

/** Returns completed years. A February 29 birthday falls on March 1 in a common year. */
export function getAgeInYears(birthDate: string, today: string): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}
