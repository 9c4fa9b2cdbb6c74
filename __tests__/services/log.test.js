import { createLog } from '../../services/log';

function captureReport(operationName, error) {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  createLog().reportError(operationName, error);
  const [text] = warn.mock.lastCall;
  warn.mockClear();
  return text;
}

test('reportError writes the operation name and the error message', () => {
  expect(captureReport('writeCacheEntry', new Error('Disk full'))).toMatch(
    /^writeCacheEntry failed: Error: Disk full/,
  );
});

test('reportError redacts the coordinates in an error message', () => {
  const error = new Error('No value for {"lat":-34.912,"lon":56.15}');
  expect(captureReport('readCacheEntry', error)).toContain('{"lat":<number>,"lon":<number>}');
});
