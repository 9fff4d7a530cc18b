import { screen } from "@testing-library/react-native";

import { operatorsTable } from "@/testing/operators-table";
import { fill, launch, press, settle } from "@/testing/phone";

test("a sample is compared by its group column, reported, saved and split", async () => {
  const { files } = await launch((await operatorsTable()).store);
  await press(/^Length, /);
  await press("By group");
  await settle();
  expect(screen.getByText("No difference in Length is shown between B and A.")).toBeOnTheScreen();
  await press("Note for the report");
  await fill("Note", "Gauge 4");
  await press("Share the report");
  expect(files.pdfs[0].html).toMatch(/Length by Operator.*Conclusion.*No difference.*Gauge 4/s);
  await press("Save result");
  await press("Split into samples");
  expect(screen.getByText("Each group has its own sample in the list.")).toBeOnTheScreen();
  await press("Back");
  await press("Back");
  expect(screen.getByRole("button", { name: /^Length \(B\), n 2 · mean 25/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Length \(A\)/ })).toBeNull();
});
