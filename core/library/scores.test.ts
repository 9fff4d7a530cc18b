import { scoreRecipes } from "@/domain/factors/factor-scores";
import { describeDerivation } from "@/domain/derived/derive";
import { relinkedRecipe, recipeSourceIds } from "@/domain/records/recipe";
import { leastAnswers } from "@/domain/scales/scale-score";
import { expectClose } from "@/testing/assertions";
import { studyOf } from "@/testing/factor-study";
import { openStudy } from "@/testing/study";

import { activeFolder } from "./catalog";
import { loadColumns } from "./columns";
import { addDerivedSamples, rebuildStaleSamples } from "./derived-samples";
import { addExampleStudy } from "./example-study";
import { loadScaleReliabilities } from "./factor-scales";
import { contentsOf } from "./library";
import { editMatrix, readCorrelations, setFactorSettings } from "./matrices";
import { setCell, setExcluded } from "./samples";

let study, library, named;
const cellsOf = async (name) => (await loadColumns(library, [named(name).id])).samples[0].cells;
const rebuild = (name) => rebuildStaleSamples(library, [named(name).id]);
const described = (name) =>
  describeDerivation(library.catalog.getState().contentsByFolder, named(name).derived);

beforeEach(async () => {
  study = await openStudy();
  ({ library, named } = study);
});

describe("a scale's score", () => {
  const ANSWERS = {
    a: [1, 2, NaN, NaN, 5, 4],
    b: [5, 4, 3, NaN, 1, 2],
    c: [4, 4, 2, 3, 1, 2],
    d: [5, 3, 3, 3, 2, 1],
    e: [5, 5, 4, 3, 1, 3],
  };
  const save = (choices = {}) => {
    const items = [..."abcde"].map((name) => ({
      sampleId: named(name).id,
      reversed: name === "a",
    }));
    const recipe = {
      kind: "scale",
      items,
      range: null,
      score: "mean",
      leastShare: 0.8,
      ...choices,
    };
    return addDerivedSamples(library, named("a"), [{ name: "S", recipe }]);
  };
  beforeEach(() => study.importTable(ANSWERS));

  test.each([
    [{}, [4.8, 4, 3, NaN, 1.2, 2]],
    [{ score: "sum" }, [24, 20, 15, NaN, 6, 10]],
    [{ leastShare: 1 }, [4.8, 4, NaN, NaN, 1.2, 2]],
    [{ leastShare: 0.6, range: { min: 1, max: 7 } }, [5.2, 4.4, 3, 3, 1.6, 2.4]],
  ])("is as by hand with %j, and changes no answer", async (choices, expected) => {
    await save(choices);
    expect(await cellsOf("S")).toEqual(expected);
    expect(await cellsOf("a")).toEqual(ANSWERS.a);
  });

  test("refuses an answer outside the range by name", async () => {
    await expect(save({ range: { min: 1, max: 4 } })).rejects.toThrow(
      "“a” has 5 in row 5, outside the answer range 1 to 4.",
    );
  });

  test("follows an excluded answer, and says so", async () => {
    await save();
    await setExcluded(library, named("c"), { rows: [0], excluded: true });
    expect(study.stale()).toEqual(["S"]);
    await rebuild("S");
    expect((await cellsOf("S"))[0]).toBe(5);
    expect(described("S")).toBe(
      "the mean of a (reversed), b, c, d, e, for rows that answer at least 4 of the 5, without 1 excluded value",
    );
  });

  test("needs the fewest answers that meet the share, whatever the rounding", () => {
    for (let k = 1; k <= 60; k++) {
      for (let percent = 1; percent <= 100; percent++) {
        expect(leastAnswers(k, percent / 100)).toBe(Math.ceil((percent * k) / 100));
      }
    }
  });
});

describe("the example's factors", () => {
  const OBLIMIN = { method: "maximumLikelihood", rotation: "oblimin", factors: 3 };
  const matrix = () => {
    const catalog = library.catalog.getState();
    return contentsOf(catalog, activeFolder(catalog).id).matrices[0];
  };
  const solved = async (settings) =>
    studyOf(await readCorrelations(library, matrix()), settings, { n: matrix().n });
  const saveScores = async (settings, change = (recipe) => recipe) => {
    const recipes = scoreRecipes(matrix(), await solved(settings));
    const changed = recipes.map(({ name, recipe }) => ({ name, recipe: change(recipe) }));
    await addDerivedSamples(library, named("Cubes"), changed);
  };
  const expectRows = async (name, expected, digits) => {
    const cells = await cellsOf(name);
    [0, 1, 300].forEach((row, i) => expect(cells[row]).toBeCloseTo(expected[i], digits));
  };
  const VERBAL = [-0.0436712980329, -1.0136057752104, 0.8210869100723];
  beforeEach(() => addExampleStudy(library, activeFolder(library.catalog.getState()).id));

  test("have the scores of psych's principal and factor.scores", async () => {
    await saveScores({});
    await expectRows("PC1 score", [-0.319915272011, -0.229972731795, 0.767880512994], 10);
    await expectRows("PC2 score", [-0.136360046446, 1.755331605013, -0.101949681855], 10);
    await saveScores(OBLIMIN);
    await expectRows("F1 score", VERBAL, 4);
    expect(described("F1 score")).toContain("the factor led by Sentences (maximum likelihood");
  });

  test("go stale with an answer, and rebuild through the matrix under their own settings", async () => {
    await saveScores(OBLIMIN);
    const settings = { ...matrix().factorSettings, factors: 1, leftOut: [4] };
    await setFactorSettings(library, matrix(), settings);
    expect(study.stale()).toEqual([]);
    await setCell(library, named("Sentences"), { row: 0, value: 5 });
    expect(study.stale()).toHaveLength(4);
    await rebuild("F1 score");
    expect(study.stale()).toEqual(["F2 score", "F3 score"]);
    expect((await cellsOf("F1 score"))[0]).toBeLessThan(VERBAL[0] - 0.1);
    await setCell(library, named("Sentences"), { row: 0, value: 5.75 });
    await rebuild("F1 score");
    await expectRows("F1 score", VERBAL, 4);
  });

  test("keep the direction of their saved loadings", async () => {
    await saveScores(OBLIMIN, (recipe) => ({
      ...recipe,
      loadings: recipe.loadings.map((x) => -x),
    }));
    await expectRows(
      "F1 score",
      VERBAL.map((x) => -x),
      4,
    );
  });

  test("are refused where no factor is like the saved one", async () => {
    const other = (recipe) => ({ ...recipe, loadings: recipe.loadings.map(() => 0.5) });
    await expect(saveScores(OBLIMIN, other)).rejects.toThrow("no longer has this factor");
  });

  test("never overwrite correlations that were edited by hand", async () => {
    await saveScores({});
    const { varNames, values } = await readCorrelations(library, matrix());
    values[0][1] = values[1][0] = 0.25;
    await editMatrix(library, matrix(), { name: "Edited", varNames, values });
    await setCell(library, named("Cubes"), { row: 0, value: 7 });
    await expect(rebuild("PC1 score")).rejects.toThrow("changed by hand");
    expect((await readCorrelations(library, matrix())).values[0][1]).toBe(0.25);
  });

  test("have every source relinked", async () => {
    const [{ recipe }] = scoreRecipes(matrix(), await solved({}));
    expect(recipeSourceIds(relinkedRecipe(recipe, (id) => `${id}+`))).toEqual(
      [...matrix().sourceSampleIds, matrix().id].map((id) => `${id}+`),
    );
  });

  test("report psych's α and factanal's ω, until an answer changes", async () => {
    const solution = await solved(OBLIMIN);
    const { table, notes } = await loadScaleReliabilities(library, matrix(), solution);
    expect(notes).toContain("F1: Paragraphs, Sentences, Word meaning.");
    [0.882707101261, 0.85773100964, 0.903925638696, 0.885881628308].forEach((expected, i) =>
      expectClose(table.rows[0][3 + i], expected, i < 3 ? 1e-10 : 1e-5),
    );
    await setCell(library, named("Cubes"), { row: 0, value: 7 });
    expect(await loadScaleReliabilities(library, matrix(), solution)).toBeNull();
  });
});
