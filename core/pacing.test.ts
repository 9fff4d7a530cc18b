import { resumable } from "./pacing";

test("cancelled work goes on where it stopped, and two runs take each step once", async () => {
  const taken = [];
  const job = resumable(
    (function* () {
      for (let step = 1; step <= 5; step++) {
        taken.push(step);
        yield step / 5;
      }
      return "done";
    })(),
  );
  const cancelled = job(async (share) =>
    share > 0.3 ? Promise.reject(new Error("Left")) : undefined,
  );
  await expect(cancelled).rejects.toThrow("Left");
  expect(taken).toEqual([1, 2]);
  const go = async () => undefined;
  expect([...(await Promise.all([job(go), job(go)])), await job(go)]).toEqual([
    "done",
    "done",
    "done",
  ]);
  expect(taken).toEqual([1, 2, 3, 4, 5]);
});
