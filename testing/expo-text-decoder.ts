import { TextDecoder } from "expo/src/winter/TextDecoder";

// On a phone, Expo has installed this UTF-8 decoder before the app's first line runs.
Object.assign(globalThis, { TextDecoder });
