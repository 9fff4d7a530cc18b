import { getStringAsync, setStringAsync } from "expo-clipboard";

import type { TextClipboard } from "@/core/state/services";
import { Refusal } from "@/domain/refusal";

export const deviceClipboard: TextClipboard = {
  read: () =>
    getStringAsync().catch(() => {
      throw new Refusal("The clipboard could not be read. Paste into the box instead.");
    }),
  write: async (text) => {
    if (!(await setStringAsync(text))) {
      throw new Refusal("The text could not be copied.");
    }
  },
};
