// The records of release 1.1.0, in its store and its backups. These schemas are frozen.
import { z } from "zod";

import { FORMAT_1 } from "./format-1";

const digest = z.string().optional();

export const FORMAT_2 = {
  samples: FORMAT_1.sample.extend({ excluded: z.array(z.int()) }),
  matrices: FORMAT_1.matrix.extend({
    factorSettings: z.looseObject({}),
    isFactorizable: z.boolean(),
    pairedByPosition: z.boolean(),
    remarks: z.array(z.string()),
  }),
  results: FORMAT_1.result.omit({ sourceType: true, sourceId: true, sourceName: true }).extend({
    sources: z.array(z.object({ id: z.string(), name: z.string() })),
    kind: z.string(),
    settings: z.looseObject({}),
    line: z.string(),
    digest,
  }),
  histograms: FORMAT_1.histogram.extend({ sampleId: z.string().nullable(), digest }),
};
