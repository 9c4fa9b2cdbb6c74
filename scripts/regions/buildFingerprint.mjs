import { createHash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** The code that determines the contents of the compiled files. */
const SOURCE_DIRECTORIES = [
  'scripts/gazetteer',
  'scripts/regions',
  'functions/regions',
  'functions/routing',
  'functions/search',
].map((directory) => fileURLToPath(new URL(`../../${directory}`, import.meta.url)));

/** Hashes the path, size and modification time of `extractPaths` and of the build's source. */
export async function getBuildFingerprint(extractPaths) {
  const filePaths = extractPaths.map((extractPath) => path.resolve(extractPath));
  for (const directory of SOURCE_DIRECTORIES) {
    const fileNames = await readdir(directory, { recursive: true });
    filePaths.push(...fileNames.sort().map((fileName) => path.join(directory, fileName)));
  }

  const hash = createHash('sha256');
  for (const filePath of filePaths) {
    const { size, mtimeMs } = await stat(filePath);
    hash.update(JSON.stringify([filePath, size, mtimeMs]));
  }
  return hash.digest('hex');
}
