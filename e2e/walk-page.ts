/** What the random walk runs inside the page. Each function is sent alone, so it imports nothing. */

export interface Control {
  readonly key: string;
  readonly name: string;
  readonly isField: boolean;
  readonly x: number;
  readonly y: number;
}

export interface Look {
  readonly screen: string;
  readonly text: string;
  /** Each stored sample's values, by its id. */
  readonly samples: Record<string, string>;
  readonly control?: Control;
}

interface Choice {
  /** How often each control was used. */
  readonly uses: Record<string, number>;
  readonly luck: number;
  /** A pattern of role and name. A control that matches is chosen first. */
  readonly wanted?: string;
}

/** Reads the screen and the store, chooses a control in front, and scrolls it into reach. */
export async function lookAndChoose({ uses, luck, wanted }: Choice): Promise<Look> {
  await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  const shown = (scope, selector) =>
    [...scope.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
    );
  const nameOf = (node) => node?.getAttribute("aria-label") ?? node?.textContent ?? "";
  const kindOf = (name) =>
    name
      .replace(/^(Actions for|Select) .*|,.*/s, (_, verb) => verb ?? ",")
      .replace(/^.*,$/s, "row")
      .replace(/[\d.]+/g, "#");

  const sheet = shown(document, "[aria-modal=true]").pop();
  const front = sheet ?? document.body;
  const tab = nameOf(shown(front, "[role=tab][aria-selected=true]")[0]);
  const title = nameOf(shown(front, "[role=heading]")[0]);
  const screen = `${sheet ? "sheet: " : ""}${tab || title}`;

  const roles = ["button", "tab", "radio", "checkbox", "switch", "slider"];
  const nodes = shown(front, `input,textarea,${roles.map((role) => `[role=${role}]`)}`).filter(
    (node) => !node.matches("[aria-disabled=true],:disabled,[type=file]"),
  );
  const keys = nodes.map((node) => `${tab}/${kindOf(nameOf(node))}`);
  const weights = keys.map((key, i) => {
    const name = nameOf(nodes[i]);
    const alike = keys.filter((other) => other === key).length;
    const role = nodes[i].matches("[aria-checked=false]") ? "unchecked" : nodes[i].role;
    if (wanted && new RegExp(`^(${wanted})$`).test(`${role} ${name}`)) {
      return 1e9;
    }
    const appeal = name.startsWith("Delete") ? 0.3 : key.endsWith("/row") ? 4 : 1;
    return appeal / alike / (1 + (uses[key] ?? 0));
  });

  const reach = (): Control | undefined => {
    for (let tries = 0; tries < Math.min(12, nodes.length); tries++) {
      let left = luck * weights.reduce((sum, weight) => sum + weight);
      const i = weights.findIndex((weight) => (left -= weight) <= 0);
      nodes[i].scrollIntoView({ block: "center", inline: "nearest", behavior: "instant" });
      const box = nodes[i].getBoundingClientRect();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      if (nodes[i].contains(document.elementFromPoint(x, y))) {
        const isField = nodes[i].matches("textarea,input:not([type=checkbox])");
        return { key: keys[i], name: nameOf(nodes[i]), isField, x, y };
      }
      weights[i] = 0;
    }
  };

  const valuesOf = ({ id, parts }) =>
    Array.from({ length: parts }, (_, part) => localStorage[`bulk:${id}:${part}`]).join();
  const samples = Object.keys(localStorage)
    .filter((key) => key.startsWith("samples:"))
    .flatMap((key) => JSON.parse(localStorage[key]))
    .map(({ id, bulk }) => [id, valuesOf(bulk)]);

  return {
    screen,
    text: document.body.innerText,
    samples: Object.fromEntries(samples),
    control: reach(),
  };
}
