/** "a", "a and b", or "a, b and c", piece by piece. */
export function listedPieces<Item>(items: readonly Item[]): (Item | string)[] {
  return items.flatMap((item, i) =>
    i === 0 ? [item] : [i === items.length - 1 ? " and " : ", ", item],
  );
}

export function listed(items: readonly string[]): string {
  return listedPieces(items).join("");
}
