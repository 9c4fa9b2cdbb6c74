import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

/** A numeric field. An empty one is an error, where `Number` alone would give 0. */
export const csvNumberSchema = z.string().trim().min(1).pipe(z.coerce.number());

/** Returns the rows of a CSV file with a header, as parsed by the zod `rowSchema`. */
export function readCsvRows(path, rowSchema) {
  const { data } = Papa.parse(readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
  });
  if (data.length === 0) throw new Error(`${path} has no data rows`);
  return data.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new Error(`${path}, row ${rowIndex + 2}, column ${issue.path}: ${issue.message}`);
  });
}
