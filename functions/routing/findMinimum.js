/** Returns the first item with the lowest score below Infinity, or undefined if there is none. */
export function findMinimum(items, getScore) {
  let bestItem;
  let bestScore = Infinity;
  for (let i = 0; i < items.length; i++) {
    const score = getScore(items[i]);
    if (score < bestScore) {
      bestItem = items[i];
      bestScore = score;
    }
  }
  return bestItem;
}
