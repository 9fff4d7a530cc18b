// A test imports this first, to get React Native's own views in place of Jest's mocks of them.
jest.resetModules();
for (const path of [
  "Components/TextInput/TextInput",
  "Components/View/View",
  "Components/View/ViewNativeComponent",
  "NativeComponent/NativeComponentRegistry",
  "ReactNative/RendererProxy",
  "Text/Text",
]) {
  jest.dontMock(`react-native/Libraries/${path}`);
}
