const NORMALIZED_LENGTH = 13;
const GTIN = /^(\d{8}|\d{12,14})$/;
const UPC_E = /^[01]\d{7}$/;

export type ParsedBarcode = { barcode: string } | { problem: 'length' | 'checkDigit' };

/**
 * Normalises a UPC-E, UPC-A, EAN-8 or EAN-13 to 13 digits. A case code keeps its 14.
 * The server has the same rule; see contract/barcodes.json.
 */
export function parseBarcode(text: string): ParsedBarcode {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!GTIN.test(digits)) return { problem: 'length' };
  // Eight digits can be valid as both UPC-E and EAN-8. UPC-E is the usual one after 0 or 1.
  const candidates = UPC_E.test(digits) ? [expandUpcE(digits), digits] : [digits];
  const gtin = candidates.find(hasValidCheckDigit);
  if (!gtin) return { problem: 'checkDigit' };
  return { barcode: gtin.replace(/^0+/, '').padStart(NORMALIZED_LENGTH, '0') };
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** The seventh digit says where UPC-E omitted the zeros of its UPC-A. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode === 3) return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (mode === 4) return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}
