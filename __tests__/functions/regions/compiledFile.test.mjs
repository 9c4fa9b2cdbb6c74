import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeCompiledFile, encodeCompiledFile } from '../../../functions/regions/compiledFile.js';

const FORMAT = { kind: 'sample', version: 2 };
const CONTENTS = {
  metadata: { name: 'Peñarol' },
  arrays: {
    bytes: Uint8Array.of(1, 2, 3),
    empty: Int32Array.of(),
    floats: Float64Array.of(-0.5, 7),
  },
};
const buffer = encodeCompiledFile(FORMAT, CONTENTS);

test('decodeCompiledFile restores the metadata and arrays of any length', () => {
  const { metadata, arrays } = decodeCompiledFile(FORMAT, buffer);
  assert.deepEqual({ metadata, arrays }, CONTENTS);
});

test('a deflated file decodes to the same contents and size in memory', () => {
  const deflated = encodeCompiledFile({ ...FORMAT, isDeflated: true }, CONTENTS);
  assert.deepEqual(decodeCompiledFile(FORMAT, deflated), decodeCompiledFile(FORMAT, buffer));
});

test('decodeCompiledFile refuses a truncated deflated file', () => {
  const deflated = encodeCompiledFile({ ...FORMAT, isDeflated: true }, CONTENTS);
  assert.throws(
    () => decodeCompiledFile(FORMAT, deflated.subarray(0, 40), 'a.bin'),
    /a\.bin is truncated or corrupt/,
  );
});

test('decodeCompiledFile refuses another version by file name', () => {
  assert.throws(() => decodeCompiledFile({ kind: 'sample', version: 3 }, buffer, 'a.bin'), {
    message:
      'a.bin has format sample version 2, expected sample version 3. Run `npm run regions:build`.',
  });
});

test('decodeCompiledFile refuses another kind', () => {
  assert.throws(
    () => decodeCompiledFile({ kind: 'graph', version: 2 }, buffer, 'a.bin'),
    /expected graph version 2/,
  );
});

test('decodeCompiledFile refuses a file without the magic number', () => {
  assert.throws(
    () => decodeCompiledFile(FORMAT, Buffer.from('<html></html>'), 'a.bin'),
    /a\.bin is not a compiled file/,
  );
});

test('decodeCompiledFile refuses a file truncated at any length', () => {
  for (let byteLength = 0; byteLength < buffer.length; byteLength++) {
    assert.throws(
      () => decodeCompiledFile(FORMAT, buffer.subarray(0, byteLength), 'a.bin'),
      /a\.bin is truncated/,
    );
  }
});
