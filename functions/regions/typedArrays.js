/** For lists of `lengths` laid end to end, list `i` runs from offset `i` up to offset `i + 1`. */
export function getListOffsets(lengths) {
  const offsets = new Uint32Array(lengths.length + 1);
  for (let i = 0; i < lengths.length; i++) offsets[i + 1] = offsets[i] + lengths[i];
  return offsets;
}

/**
 * A stable counting sort of the indices of `keys`, which are integers below `keyCount`. The indices
 * with key `k` are `indices[offsets[k]]` up to `indices[offsets[k + 1]]`.
 */
export function groupIndicesByKey(keys, keyCount) {
  const counts = new Uint32Array(keyCount);
  for (let i = 0; i < keys.length; i++) counts[keys[i]]++;
  const offsets = getListOffsets(counts);
  const indices = new Int32Array(keys.length);
  for (let i = 0; i < keys.length; i++) indices[offsets[keys[i] + 1] - counts[keys[i]]--] = i;
  return { offsets, indices };
}

/** Returns `values[index]` for each of `indices`, in an array of the type of `values`. */
export function gatherValues(values, indices) {
  const result = new values.constructor(indices.length);
  for (let i = 0; i < indices.length; i++) result[i] = values[indices[i]];
  return result;
}

/** Concatenates one or more typed arrays of one type, adding `increments[i]` to those of array `i`. */
export function concatArrays(arrays, increments = []) {
  const offsets = getListOffsets(arrays.map(({ length }) => length));
  const result = new arrays[0].constructor(offsets.at(-1));
  arrays.forEach((array, index) => {
    result.set(array, offsets[index]);
    const increment = increments[index];
    if (increment) for (let i = offsets[index]; i < offsets[index + 1]; i++) result[i] += increment;
  });
  return result;
}
