import { isDeepStrictEqual } from "node:util";

import { Refusal } from "@/domain/refusal";
import { backUp, CHANGES, dice, OPENING } from "@/testing/modelled-changes";
import { expectSame, ModelledLibrary } from "@/testing/modelled-library";
import { Impossible } from "@/testing/table-model";

const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCES = Number(process.env.MODEL_SEQUENCES ?? 100);
const STEPS = 10;

async function isRefused(job, kind) {
  try {
    await job();
    return false;
  } catch (error) {
    return error instanceof kind || Promise.reject(error);
  }
}

/** After a kill, a change is whole or absent; it is whole if the app said so. */
async function killDuring(app, { run, apply }, { below }) {
  const before = app.catalog();
  app.store.fault = { after: below(9), lasting: true, lands: below(2) === 0 };
  const failed = await isRefused(run, Refusal);
  app.store.fault = null;
  await app.launch();
  if (!failed || !isDeepStrictEqual(app.catalog(), before)) {
    await apply();
  }
}

async function play(seed, log) {
  const [app, random] = [new ModelledLibrary(), dice(seed)];
  const chosen = Array.from({ length: STEPS }, () => random.pick(CHANGES));
  chosen.splice(random.below(3), 0, backUp);
  await app.newDevice();
  for (const [step, choose] of [...OPENING, ...chosen].entries()) {
    const wereStale = app.model.where((item) => app.model.isStale(item));
    log.push(choose.name);
    const change = await choose(app, random, step);
    if (change && !change.hasStages && step >= OPENING.length && random.below(5) === 0) {
      log.push("kill");
      await killDuring(app, change, random);
    } else if (change) {
      expectSame(await isRefused(change.run, Refusal), await isRefused(change.apply, Impossible));
    }
    await app.expectAsModelled();
    if (
      !change?.hasStages &&
      wereStale.some((item) => app.model.has(item.id) && !app.model.isStale(item))
    ) {
      log.push("fresh again");
    }
  }
}

test(
  "through any edits, drafts, kills, moves and restores, rows pair and results go stale as in the model",
  async () => {
    const seen = new Set();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCES; seed++) {
      const log = [];
      await play(seed, log).catch((cause) => {
        throw new Error(`MODEL_SEED=${seed} MODEL_SEQUENCES=1: ${log.join(", ")}`, { cause });
      });
      log.forEach((event) => seen.add(event));
    }
    const wanted =
      SEQUENCES < 100 ? [] : ["kill", "fresh again", ...CHANGES.map(({ name }) => name)];
    expect(wanted.filter((event) => !seen.has(event))).toEqual([]);
  },
  60_000 + SEQUENCES * 500,
);

test("a narrow table in a backup does not take the twin of a wider one", () =>
  expect(play(19_398, [])).resolves.toBeUndefined());
