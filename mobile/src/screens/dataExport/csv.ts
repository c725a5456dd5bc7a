import Papa from 'papaparse';

/** Without it, Excel decodes the file with the system's legacy code page. */
const UTF8_BYTE_ORDER_MARK = '\uFEFF';
/** Papa's default pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PREFIX = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export function buildCsv(rows: Record<string, unknown>[]): string {
  const fields = Object.keys(rows[0] ?? {});
  const data = rows.map((row) => fields.map((field) => convertToCell(row[field])));
  return UTF8_BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PREFIX });
}

function convertToCell(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
