/** Checks the ticked columns, and any question's text, against an entry of inputs/expected.json. */
export function expectSamples({ columns, question }, { samples, values, optional, mayAsk }: any) {
  expect(question ?? mayAsk).toEqual(mayAsk && expect.stringContaining(mayAsk));
  const needed = columns.filter(({ name }) => !optional?.includes(name));
  if (values) {
    expect(needed.map((column) => column.values)).toEqual(values);
    return;
  }
  const plain = (name) => (name in samples ? name : name.replace(/ \([^)]*\)$/, ""));
  expect(Object.fromEntries(needed.map((column) => [plain(column.name), column.values]))).toEqual(
    samples,
  );
}
