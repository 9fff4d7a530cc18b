import type { Library } from "./library";

/** Deletes the damaged data that was kept. */
export function deleteSetAside(library: Library): Promise<void> {
  return library.change(({ setAside }) => ({
    indexes: [["set-aside", []]],
    obsolete: setAside.flatMap(({ keys }) => keys),
    isDeletion: true,
    next: { setAside: [] },
  }));
}
