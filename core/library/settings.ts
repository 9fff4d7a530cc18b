import type { Settings } from "@/domain/records/settings";

import type { Library } from "./library";

export function changeSettings(library: Library, change: Partial<Settings>): Promise<void> {
  return library.change(({ catalog }) => ({
    next: { ...catalog, settings: { ...catalog.settings, ...change } },
  }));
}
