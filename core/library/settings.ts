import type { Settings } from "@/domain/records/settings";

import type { Library } from "./library";

export function changeSettings(library: Library, change: Partial<Settings>): Promise<void> {
  return library.change((catalog) => {
    const settings = { ...catalog.settings, ...change };
    return { indexes: [["settings", settings]], next: { settings } };
  });
}
