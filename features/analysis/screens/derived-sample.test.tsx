import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { setExcluded } from "@/core/library/samples";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { operatorsTable } from "@/testing/operators-table";
import { launch, press, settle } from "@/testing/phone";

jest
  .spyOn(NativeModules.RNSVGSvgViewModule, "toDataURL")
  .mockImplementation((_tag, _size, done) => done("UE5H"));

async function launchStale() {
  const { store, library, length } = await operatorsTable();
  await setExcluded(library, length, { rows: [3], excluded: true });
  return launch(store);
}

/** The copied line, the printed page, the CSV and the name of the chart's image. */
async function outputs({ clipboard, files }) {
  await press(/^Cop(y report line|ied)/);
  await press("Print");
  await press("Share");
  fireEvent.press(screen.getAllByRole("button", { name: "Share chart as image" })[0]);
  const stage = await screen.findByTestId("png-stage", { includeHiddenElements: true });
  await act(async () => stage.props.onLayout());
  await settle();
  await settle();
  const csv = [...files.written.values()].at(-1);
  return [clipboard.text, files.printed.at(-1), csv, files.images.at(-1).name];
}

test("all that leaves a stale derived sample says so, until one tap rebuilds it", async () => {
  const phone = await launchStale();
  await press("Of A, Stale, n 4 · mean 4.000, Length where Operator is A");
  expect(screen.getByText("Computed as Length where Operator is A.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit sample" })).toBeNull();
  await press("Report");
  expect(phone.files.pdfs[0].html).toContain(STALE_NOTE);
  (await outputs(phone)).forEach((text) => expect(text).toMatch(/stale/i));

  await press("Rebuild");
  expect(screen.getByText(/Operator is A, without 1 excluded value\.$/)).toBeOnTheScreen();
  expect(screen.queryByText(/is stale/)).toBeNull();
  await press("Report");
  for (const text of [phone.files.pdfs[1].html, ...(await outputs(phone))]) {
    expect(text).not.toMatch(/stale/i);
  }
  await press("Back");
  expect(screen.getByRole("button", { name: /^Of A, n 3 · mean 2.333/ })).toBeOnTheScreen();
}, 60_000);

test("a comparison with a stale derived sample says so, and follows its rebuilding", async () => {
  const phone = await launchStale();
  await press("Select");
  await press(/^Of A,/, "checkbox");
  await press(/^Width,/, "checkbox");
  await press("Compare");
  await press("Independent", "radio");
  (await outputs(phone)).forEach((text) => expect(text).toMatch(/stale/i));
  const before = phone.clipboard.text;
  await press("Rebuild");
  await press("Copy report line");
  expect(phone.clipboard.text).not.toMatch(/stale/i);
  expect(before).not.toContain(phone.clipboard.text);
}, 60_000);

test("its sheet offers Rebuild in place of Edit", async () => {
  await launchStale();
  await press("Actions for Of A");
  expect(screen.queryByText("Edit values")).toBeNull();
  await press("Rebuild");
  expect(screen.getByRole("button", { name: /^Of A, n 3 / })).toBeOnTheScreen();
}, 60_000);

test("without its source it says why it cannot be rebuilt", async () => {
  const { store, library, length } = await operatorsTable();
  await library.delete([length.id]);
  await launch(store);
  await press(/^Of A, Stale/);
  expect(screen.getByText(/cannot be rebuilt: something behind it/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Rebuild" })).toBeNull();
}, 60_000);
