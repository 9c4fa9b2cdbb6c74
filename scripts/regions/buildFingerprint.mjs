import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import once from 'lodash/once.js';

/** The code that determines the contents of the compiled files. */
const SOURCE_DIRECTORIES = ['scripts', 'functions/regions'].map((directory) =>
  fileURLToPath(new URL(`../../${directory}`, import.meta.url)),
);
const SOURCE_FILE_PATTERN = /\.(?:m?js|json)$/;

/** Returns a hexadecimal digest of strings and buffers. */
export function getDigest(parts) {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex').slice(0, 16);
}

/** Changes with the name, size or modification time of any of `files`, which are InputFiles. */
export const getFileFingerprint = (files) =>
  getDigest(files.map(({ fileName, size, mtimeMs }) => JSON.stringify([fileName, size, mtimeMs])));

export const getSourceFingerprint = once(async () => {
  const filePaths = [];
  for (const directory of SOURCE_DIRECTORIES) {
    const fileNames = await readdir(directory, { recursive: true });
    const sourceNames = fileNames.filter((fileName) => SOURCE_FILE_PATTERN.test(fileName)).sort();
    filePaths.push(...sourceNames.map((fileName) => path.join(directory, fileName)));
  }
  return getDigest(await Promise.all(filePaths.map((filePath) => readFile(filePath))));
});
