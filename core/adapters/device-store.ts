import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/core/storage/key-value-store";

import { acquireStoreLock } from "./store-lock";

// multiSet is atomic on Android alone, so nothing here relies on it.
export const deviceStore: KeyValueStore = {
  acquire: acquireStoreLock,
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
