import { createBarcodeReadFilter, REPEAT_TIMEOUT_MS } from './barcodeReadFilter';

const BARCODE = '2990000000019';

function createFilterAfterRead() {
  const filter = createBarcodeReadFilter();
  filter.resumeReads(0);
  filter.classifyRead(BARCODE, 0);
  return filter;
}

test('ignores reads while paused', () => {
  const filter = createFilterAfterRead();

  filter.pauseReads();

  expect(filter.classifyRead('2990000000026', 1)).toBe('paused');
});

test('accepts another code at once', () => {
  expect(createFilterAfterRead().classifyRead('2990000000026', 1)).toBe('new');
});

test('treats a code as a repeat for as long as it stays in view', () => {
  const filter = createFilterAfterRead();

  filter.classifyRead(BARCODE, REPEAT_TIMEOUT_MS - 1);

  expect(filter.classifyRead(BARCODE, REPEAT_TIMEOUT_MS + 1)).toBe('repeat');
});

test('treats two codes in view as repeats', () => {
  const filter = createFilterAfterRead();

  filter.classifyRead('2990000000026', 1);

  expect(filter.classifyRead(BARCODE, 2)).toBe('repeat');
});

test('accepts a code again after it has been out of view', () => {
  expect(createFilterAfterRead().classifyRead(BARCODE, REPEAT_TIMEOUT_MS)).toBe('new');
});

test('does not count a pause as time out of view', () => {
  const filter = createFilterAfterRead();

  filter.pauseReads();
  filter.resumeReads(60_000);

  expect(filter.classifyRead(BARCODE, 60_001)).toBe('repeat');
});
