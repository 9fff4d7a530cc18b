import { screen } from "@testing-library/react-native";

import { operatorsTable } from "@/testing/operators-table";
import { launch, press, settle } from "@/testing/phone";

// The expected figures are R's.
async function selectBoth() {
  const phone = await launch((await operatorsTable()).store);
  await press("Select");
  await press(/^Length,/, "checkbox");
  await press(/^Width,/, "checkbox");
  return phone;
}

test("two columns are related, and the result is exported", async () => {
  const { files } = await selectBoth();
  await press("Compare");
  await press("Related", "radio");
  await settle();
  expect(await screen.findByText(/r = 0\.486, 95% CI \[-0\.538, 0\.930\]/)).toBeOnTheScreen();
  await press("Share");
  expect([...files.written.values()].at(-1)).toContain("2.6740631");
});

test("two columns make a scale, whose score opens as a sample", async () => {
  await selectBoth();
  await press("Make a scale");
  expect((await screen.findAllByText(/0\.297/)).length).toBeGreaterThan(0);
  await press("Save as a sample");
  await settle();
  expect((await screen.findAllByText(/7\.333/)).length).toBeGreaterThan(0);
});
