/** For lists of `lengths` laid end to end, list `i` runs from offset `i` up to offset `i + 1`. */
export function getListOffsets(lengths) {
  const offsets = new Uint32Array(lengths.length + 1);
  offsets.set(lengths, 1);
  for (let i = 1; i < offsets.length; i++) offsets[i] += offsets[i - 1];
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

function addToEach(values, increment) {
  for (let i = 0; i < values.length; i++) values[i] += increment;
}

/** Concatenates typed arrays of one type, adding `increments[i]` to the values of array `i`. */
export function concatArrays(arrays, increments = []) {
  const offsets = getListOffsets(arrays.map(({ length }) => length));
  const result = new arrays[0].constructor(offsets.at(-1));
  arrays.forEach((array, index) => {
    result.set(array, offsets[index]);
    if (increments[index])
      addToEach(result.subarray(offsets[index], offsets[index + 1]), increments[index]);
  });
  return result;
}
