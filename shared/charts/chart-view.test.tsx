import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { NativeModules, PixelRatio, Platform } from "react-native";

import { NoticeActionsContext } from "@/shared/components/notices";

import { ChartView } from "./chart-view";

const SVG = `<svg width="400" height="200" viewBox="0 0 400 200"><text>&#60;b&#62;</text></svg>`;
const NOTICES = { messageFor: (error) => error.message, announce: jest.fn() };
const toDataURL = jest.spyOn(NativeModules.RNSVGSvgViewModule, "toDataURL");

const stage = () => screen.queryByTestId("png-stage", { includeHiddenElements: true });
const button = () => screen.queryByRole("button", { name: "Share chart as image" });
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function show(share) {
  render(
    <NoticeActionsContext value={NOTICES}>
      <ChartView summary="Bars" draw={() => SVG} image={share && { svg: () => SVG, share }} />
    </NoticeActionsContext>,
  );
}

async function tap() {
  fireEvent.press(button());
  await act(async () => stage().props.onLayout());
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  jest.spyOn(PixelRatio, "get").mockReturnValue(2);
  toDataURL.mockReset().mockImplementation((_tag, _size, done) => done("UE5H"));
});

afterEach(() => jest.useRealTimers());

test("a chart without an image has no button", () => {
  show(undefined);
  expect(button()).toBeNull();
});

test("a double tap shares once, at three times the size, from a copy that then goes", async () => {
  const share = jest.fn();
  show(share);
  expect(within(screen.getByRole("img")).queryByRole("button")).toBeNull();
  await tap();
  fireEvent.press(button());
  const { width, height, viewBox } = stage().children[0].props;
  expect([width, height, viewBox]).toEqual([600, 300, "0 0 400 200"]);
  await wait(200);
  expect(toDataURL.mock.calls.map(([, size]) => size)).toEqual([
    Platform.OS === "ios" ? { width: 600, height: 300 } : undefined,
  ]);
  expect([share.mock.calls, Boolean(stage())]).toEqual([[["UE5H"]], false]);
});

test.each([
  ["never answers", () => undefined, /in time/],
  ["answers with nothing", (_tag, _size, done) => done(), /empty/],
])("a phone that %s shows an error, and the next tap works", async (_, answer, message) => {
  const share = jest.fn();
  toDataURL.mockImplementationOnce(answer);
  show(share);
  await tap();
  await wait(10_000);
  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect([share.mock.calls, Boolean(stage())]).toEqual([[], false]);
  await tap();
  await wait(200);
  expect([share.mock.calls, Boolean(screen.queryByRole("alert"))]).toEqual([[["UE5H"]], false]);
});

test("a failed share is shown", async () => {
  show(jest.fn().mockRejectedValue(new Error("No room")));
  await tap();
  await wait(200);
  expect(screen.getByRole("alert")).toHaveTextContent(/No room/);
});
