import { expect, test } from "./user";

test.beforeEach(({ user }) => user.tab("Distributions"));

async function compute(user, choices, texts) {
  for (const choice of choices) {
    await user.choose(choice);
  }
  await user.fill(texts);
  await user.tap("Compute");
  return user.card("Result");
}

const URN = { "Population N": "50", "Successes in the population K": "5", "Draws n": "10" };

test("a count has its five probabilities, all in view on a small phone", async ({ user, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await user.tab("Discrete");
  const result = await compute(user, [], {
    "Trials n": "10",
    "Success probability": "25%",
    "Count x": "3",
  });
  await expect(result).toContainText("Exactly: P(X = 3)0.250282");
  await expect(result).toContainText("At most: P(X ≤ 3)0.775875");
  await expect(result).toContainText("Mean2.50000SD1.36931");
  await expect(user.text("At most: P(X ≤ 3)")).toBeInViewport();
  await expect(user.text("0.224125")).toBeInViewport();

  await compute(user, ["Poisson"], { "Mean count λ": "2.5", "Count x": "5" });
  await expect(result).toContainText("At least: P(X ≥ 5)0.108822");
  await compute(user, ["Geometric"], { "Success probability": "0.2", "Count x": "3" });
  await expect(result).toContainText("Exactly: P(X = 3)0.128000");
  await expect(user.text("the trial of the first success, counted from 1")).toBeVisible();
  await compute(user, ["Hypergeometric"], { ...URN, "Count x": "2" });
  await expect(result).toContainText("Exactly: P(X = 2)0.209840");
});

test("between two values, the upper tail and central limits", async ({ user }) => {
  const result = await compute(user, ["Between values"], {
    "Mean μ": "100",
    "SD σ": "15",
    "Lower value x1": "85",
    "Upper value x2": "120",
  });
  await expect(result).toContainText("P(85 ≤ X ≤ 120)0.750134");
  await compute(user, ["Central limits"], { "Area between the limits": "95%" });
  await expect(result).toContainText(/70\.6005.*129\.399/);
  await compute(user, ["Quantile for p", "Uniform"], {
    "Lower bound a": "-7",
    "Upper bound b": "93",
    "Probability p": "0.07",
  });
  await expect(result).toHaveText(/x with P\(X ≤ x\) = 0\.070$/);
  await user.choose("Upper tail");
  await expect(result).toHaveCount(0);
  await user.tap("Compute");
  await expect(result).toContainText("x with P(X > x) = 0.0786.0000");
});

test("bad input is named at its field", async ({ user }) => {
  await user.tab("Discrete");
  await user.choose("Hypergeometric");
  await user.choose("Between values");
  const good = { ...URN, "Lower count x1": "1", "Upper count x2": "2" };
  for (const [label, text, message] of [
    ["Lower count x1", "0.5", "x1 must be a whole number, at least 0."],
    ["Upper count x2", "0", "x2 must be at least x1."],
    ["Draws n", "51", "n must be at most the population N."],
    ["Successes in the population K", "51", "K must be at most the population N."],
    ["Population N", "2e9", "N must be a whole number, from 1 to 1,000,000,000."],
  ]) {
    await user.fill({ ...good, [label]: text });
    await expect(user.field(label)).toHaveAttribute("aria-invalid", "true");
    await expect(user.text(message)).toBeVisible();
    await expect(user.button("Compute")).toBeDisabled();
  }
  await expect(await compute(user, [], good)).toContainText("Both ends are included.");
});

test("typed text keeps its meaning, and a result goes with its input", async ({ user }) => {
  const result = await compute(user, [], { "Mean μ": "100", "Value x": "1.96" });
  await user.tab("Continuous");
  await expect(result).toBeVisible();
  await user.tab("Discrete");
  await expect(result).toHaveCount(0);
  await expect(user.field("Count x")).toHaveValue("");
  await user.field("Success probability").fill("0.25");
  await user.choose("Quantile for p");
  await expect(user.field("Probability p")).toHaveValue("");
  await user.choose("Poisson");
  await expect(user.field("Mean count λ")).toHaveValue("1");
  await user.tab("Continuous");
  await expect(user.field("Mean μ")).toHaveValue("100");
  await user.tab("Discrete");
  await expect(user.field("Mean count λ")).toHaveValue("1");
});
