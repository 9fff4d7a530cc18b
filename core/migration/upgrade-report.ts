import type { z } from "zod";

import type { ResultKind, ResultSettings } from "@/domain/records/result-settings";
import { type Cell, type Report, reportSchema, type Table } from "@/domain/reports/report";

import { FORMAT_1 } from "./format-1";
import { mendLostNumbers } from "./lost-numbers";

type OldReport = z.infer<typeof FORMAT_1.report>;
type OldParams = Partial<Record<string, string | number>>;

/** Format 1 stored the words on the screen, so these are its words and never change. */
const KINDS: Partial<Record<string, ResultKind>> = {
  Descriptives: "descriptives",
  Intervals: "intervals",
  "Normality/Fit": "fit",
  "Principal components": "factorization",
  "Principal factors": "factorization",
};
const SIGNS: Partial<Record<string, ResultSettings["alternative"]>> = {
  "≠": "twoSided",
  "<": "less",
  ">": "greater",
};

function upgradeTable({ caption, columns, rows, formats }: OldReport["tables"][number]): Table {
  const cell = (value: string | number, r: number, c: number): Cell => {
    if (typeof value === "number") {
      return { value, format: formats[r]?.[c] ?? 0 };
    }
    return c > 0 && columns[c] === "Decision" ? { rejected: value === "Reject" } : value;
  };
  return { caption, columns, rows: rows.map((row, r) => row.map((value, c) => cell(value, r, c))) };
}

function testSettings(params: OldParams): ResultSettings {
  return {
    about: "μ0" in params ? "mean" : "sd",
    nullValue: Number(params["μ0"] ?? params["σ0"]),
    alternative: SIGNS[String(params.Alternative).split(" ")[1]],
    alpha: Number(params["α"]),
  };
}

function factorSettings(params: OldParams): ResultSettings {
  const kept = String(params["Factors kept"] ?? params["Components kept"]);
  return {
    method: "Factors kept" in params ? "principalFactors" : "components",
    rotation: params.Rotation === "Varimax" ? "varimax" : "none",
    factors: kept.includes("by hand") ? parseInt(kept, 10) : null,
  };
}

function describe(
  kind: ResultKind,
  params: OldParams,
  [first, second]: readonly (readonly Cell[])[],
): Pick<Report, "settings" | "headline"> {
  const alpha = `α ${params["α"]}`;
  switch (kind) {
    case "descriptives":
      return { settings: {}, headline: ["mean ", second[1]] };
    case "intervals":
      return {
        settings: { confidence: parseInt(String(params.Confidence), 10) / 100 },
        headline: [`${params.Confidence} CI [`, first[2], ", ", first[3], "]"],
      };
    case "fit":
      return {
        settings: { alpha: Number(params["α"]), bins: Number(params.Bins) },
        headline: [`${alpha} · ${params.Bins} bins`],
      };
    case "hypothesis":
      return {
        settings: testSettings(params),
        headline: [`${params.Alternative} · ${alpha} · p `, first[3] ?? first[1]],
      };
    default:
      return {
        settings: factorSettings(params),
        headline: [`${params["Factors kept"] ?? params["Components kept"]} · ${params.Rotation}`],
      };
  }
}

function upgradeReport({ title, params, tables, notes }: OldReport): Report {
  const [[label, name], ...rest] = params;
  const kind = KINDS[title] ?? "hypothesis";
  const upgraded = tables.map(upgradeTable);
  return reportSchema.parse({
    kind,
    title,
    sources: [{ label, name: String(name) }],
    params: rest.map(([key, value]) => [
      key,
      typeof value === "string" ? value : { value, format: key === "n" ? "count" : "exact" },
    ]),
    ...describe(kind, Object.fromEntries(rest), upgraded[0].rows),
    tables: upgraded,
    charts:
      kind === "factorization"
        ? [{ kind: "scree", eigenvalues: tables[0].rows.map((row) => row[1]) }]
        : [],
    notes,
  });
}

/** A report's bulk is never rewritten, so that migrating needs almost no free space. */
export function parseStoredReport(json: unknown): Report {
  const old = FORMAT_1.report.safeParse(json);
  return old.success ? upgradeReport(old.data) : reportSchema.parse(mendLostNumbers(json));
}
