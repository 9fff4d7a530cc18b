import type { Library } from "./library";

/** Deletes the damaged data that was kept. */
export function deleteSetAside(library: Library): Promise<void> {
  return library.delete(library.catalog.getState().setAside.map(({ keys }) => keys[0]));
}
