import { parseBarcode } from './barcodes';
import cases from '../../../../contract/barcodes.json';

test.each(cases.valid)('$name is normalised', ({ text, barcode }) => {
  expect(parseBarcode(text)).toEqual({ barcode });
});

test.each(cases.invalid)('$name is rejected with its cause', ({ text, problem }) => {
  expect(parseBarcode(text)).toEqual({ problem });
});
