import { useState } from "react";

const SHORT_LIST = 8;

export interface Search<Item> {
  readonly offered: boolean;
  readonly query: string;
  readonly setQuery: (query: string) => void;
  readonly matches: readonly Item[];
}

function folded(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** An item matches if its text holds every word of the query, whatever the case and accents. */
export function useSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  rowCount: number = items.length,
): Search<Item> {
  const [query, setQuery] = useState("");
  if (items.length === 0 && query !== "") {
    setQuery("");
  }
  const words = folded(query).split(/\s+/).filter(Boolean);
  const isMatch = (item: Item): boolean => {
    const text = folded(textOf(item));
    return words.every((word) => text.includes(word));
  };
  return {
    offered: rowCount > SHORT_LIST || query !== "",
    query,
    setQuery,
    matches: words.length === 0 ? items : items.filter(isMatch),
  };
}
