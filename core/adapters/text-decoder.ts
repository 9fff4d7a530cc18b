import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

// The CSV reader needs UTF-16 and Windows-1252. Expo's TextDecoder knows only UTF-8, and Node 20's
// reads Windows-1252 as Latin-1.
Object.assign(globalThis, { TextDecoder });
