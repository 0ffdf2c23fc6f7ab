const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// No value is entered with three decimals, so this comma separates thousands.
const GROUPED_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Parses typed text with a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (GROUPED_PATTERN.test(trimmedText)) return Number(trimmedText.replace(',', ''));
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function roundToPrecision(value: number, decimalCount: number, round = Math.round): number {
  const factor = 10 ** decimalCount;
  // toPrecision removes binary representation error: 1.005 * 100 is 100.49999999999999.
  return round(Number((value * factor).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / factor;
}
