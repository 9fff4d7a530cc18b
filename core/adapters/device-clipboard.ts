import { getStringAsync, hasStringAsync, setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import type { TextClipboard } from "@/core/state/services";
import { Refusal } from "@/domain/refusal";

const NOT_READ = "The clipboard could not be read. Paste into the box instead.";
const NOT_ALLOWED =
  "Pasting was not allowed. Tap Paste and allow it, or touch and hold the box and paste there.";

export const deviceClipboard: TextClipboard = {
  read: async () => {
    const text = await getStringAsync().catch((cause: unknown) => {
      throw new Refusal(NOT_READ, { cause });
    });
    // On iOS a denied paste reads as "". Asking whether there is text needs no consent.
    if (text === "" && Platform.OS === "ios" && (await hasStringAsync().catch(() => false))) {
      throw new Refusal(NOT_ALLOWED);
    }
    return text;
  },
  write: async (text) => {
    if (!(await setStringAsync(text).catch(() => false))) {
      throw new Refusal("The text could not be copied.");
    }
  },
};
