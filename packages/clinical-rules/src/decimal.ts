const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Parses typed text with a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function roundToPrecision(value: number, decimalCount: number, round = Math.round): number {
  const factor = 10 ** decimalCount;
  // toPrecision removes binary representation error: 1.005 * 100 is 100.49999999999999.
  return round(Number((value * factor).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / factor;
}
