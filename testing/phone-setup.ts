jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// React Native's own mock of TextInput lacks this method of the real one.
Object.assign(jest.requireActual("react-native").TextInput.prototype, { setSelection: jest.fn() });

// Worklets run in a native runtime of their own.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// FlashList needs native layout to place its rows.
jest.mock("@shopify/flash-list", () => {
  const { createElement } = jest.requireActual("react");
  const { FlatList } = jest.requireActual("react-native");
  return {
    FlashList: (props) =>
      createElement(FlatList, {
        ...props,
        maintainVisibleContentPosition: undefined,
        updateCellsBatchingPeriod: 0,
      }),
  };
});

// The app loads its fonts before the first screen.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// A phone has no Buffer. With one in sight, this library takes Expo's TextDecoder for Node's.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const node = { Buffer: globalThis.Buffer };
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  Object.assign(globalThis, node);
  return library;
});
