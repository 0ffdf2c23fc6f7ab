// Dates are YYYY-MM-DD strings, which sort chronologically and have no time zone.
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isCalendarDate(date: string): boolean {
  if (!DATE_PATTERN.test(date)) return false;
  const parsedDate = new Date(`${date}T00:00:00Z`);
  // Date may roll February 30 over to March instead of rejecting it.
  return !Number.isNaN(parsedDate.getTime()) && parsedDate.toISOString().startsWith(date);
}
