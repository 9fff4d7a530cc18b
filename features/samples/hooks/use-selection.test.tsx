import { screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { fill, launch, press } from "@/testing/phone";

const NAMES = ["Tea", "Milk", "Rye", "Oat", "Rice", "Corn", "Soy", "Pea", "Fig"];
const FOOD = new RegExp(`^(${NAMES.join("|")})`);

const sheet = () => within(screen.UNSAFE_getByType(Modal));
const named = () =>
  sheet()
    .getAllByText(FOOD)
    .map(({ props }) => props.children);

test("the confirmation names every ticked sample, and first those that the search hides", async () => {
  const { files } = await launch();
  const rows = [NAMES, ...[1, 2, 4].map((value) => NAMES.map(() => value))];
  files.toPick = { name: "foods.csv", bytes: Buffer.from(rows.join("\n")) };
  await press("Import CSV");
  await press("Import 9 samples");
  await press("Select");
  for (const name of ["Rye", "Tea"]) {
    await fill("Search samples", name);
    await press(new RegExp(`^${name},`), "checkbox");
  }
  await press("Delete selected");
  expect(named()).toEqual(["Rye (hidden)", "Tea"]);
  expect(sheet().getByText(/^The search hides 1 of them/)).toBeOnTheScreen();

  await press("Cancel");
  await fill("Search samples", "");
  await press(/^Rye,/, "checkbox");
  await press("Delete selected");
  expect(named()).toEqual(["Tea"]);
  expect(sheet().queryByText(/search hides/)).toBeNull();
  await press("Delete");
  expect(screen.queryByRole("button", { name: /^Tea,/ })).toBeNull();
  expect(screen.getByRole("button", { name: /^Rye,/ })).toBeOnTheScreen();
});
