export interface NumberRule {
  minimum: number;
  maximum: number;
  isInteger?: boolean;
}

export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'invalid' }
  | { status: 'ambiguous'; decimalValue: number; groupedValue: number };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/**
 * Reads a number as people type it: with a decimal point or comma, group separators or
 * full-width digits. "1.200" has two readings; `rule` decides if only one of them fits it.
 */
export function parseNumber(input: string, rule: NumberRule): ParsedNumber {
  const text = input.normalize('NFKC').trim();
  const groupedReading = readGrouped(text);
  const decimalReading = rule.isInteger && groupedReading !== null ? null : readDecimal(text);
  const groupedValue = keepIfAllowed(groupedReading, rule);
  const decimalValue = keepIfAllowed(decimalReading, rule);

  if (groupedValue !== null && decimalValue !== null) {
    return { status: 'ambiguous', decimalValue, groupedValue };
  }
  const value = groupedValue ?? decimalValue;
  return value === null ? { status: 'invalid' } : { status: 'valid', value };
}

function readDecimal(text: string): number | null {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
}

function readGrouped(text: string): number | null {
  const separator = GROUPED.exec(text)?.[1];
  return separator ? readDecimal(text.replaceAll(separator, '')) : null;
}

function keepIfAllowed(value: number | null, rule: NumberRule): number | null {
  if (value === null || value < rule.minimum || value > rule.maximum) return null;
  return rule.isInteger && !Number.isInteger(value) ? null : value;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns null if `values` is empty. */
export function computeMean(values: readonly number[]): number | null {
  return values.length > 0 ? sumBy(values, (value) => value) / values.length : null;
}
