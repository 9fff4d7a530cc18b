import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import {
  type Control,
  type FieldErrors,
  useForm,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";

import type { DraftPieces } from "@/core/drafts/draft-store";
import { type KeptDraft, type RestoredDraft, useKeptDraft } from "@/core/drafts/use-draft";
import { addMatrix, editMatrix } from "@/core/library/matrices";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useServices } from "@/core/state/services";
import {
  cellToResume,
  type MatrixEntry,
  type MatrixFields,
  matrixFields,
  matrixFormRule,
  type Pair,
  SIZE_RULE,
} from "@/domain/records/matrix-form";
import { nameRule, nextNumberedName } from "@/domain/records/names";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import type { StoredMatrix } from "./use-matrix";
import { type PairCursor, usePairCursor } from "./use-pair-cursor";

export type MatrixControl = Control<MatrixFields, unknown, MatrixEntry>;

export interface MatrixForm {
  readonly control: MatrixControl;
  /** Null while the size field holds no valid size. */
  readonly k: number | null;
  readonly sizeError: string | undefined;
  readonly cursor: PairCursor;
  readonly unsaved: boolean;
  readonly draft: KeptDraft;
  /** About the draft: that it was restored, or cannot be kept. */
  readonly note: string | null;
  readonly busy: boolean;
  readonly problem: string | null;
  readonly save: () => void;
}

export interface MatrixFormSource {
  readonly original: StoredMatrix | null;
  readonly restored: RestoredDraft<MatrixFields>;
}

interface DraftedForm extends Pick<MatrixForm, "unsaved" | "draft" | "note"> {
  readonly form: UseFormReturn<MatrixFields, unknown, MatrixEntry>;
}

function useDraftedForm({ original, restored }: MatrixFormSource): DraftedForm {
  const matrices = useActiveFolder().contents?.matrices ?? [];
  const [saved] = useState(() =>
    matrixFields(
      original?.record.name ?? nextNumberedName("Matrix", matrices),
      original?.content,
      original?.record.n,
    ),
  );
  const form = useForm({
    defaultValues: restored.content ?? saved,
    resolver: zodResolver(matrixFormRule(nameRule(matrices, original?.record.id))),
  });
  const [edited, setEdited] = useState<string | null>(null);
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, errors }) => {
          setEdited(JSON.stringify(values));
          // A name that is in use may be mended in the other field that has it.
          if (errors?.names) {
            void trigger("names");
          }
        },
      }),
    [subscribe, trigger],
  );
  const [savedJson, firstJson] = useMemo(
    () => [saved, restored.content ?? saved].map((fields) => JSON.stringify(fields)),
    [saved, restored],
  );
  const json = edited ?? firstJson;
  const unsaved = json !== savedJson;
  const pieces = useMemo(
    (): DraftPieces | null => (unsaved ? () => [json] : null),
    [unsaved, json],
  );
  const draft = useKeptDraft(restored, pieces);
  return {
    form,
    unsaved,
    draft,
    note: draft.problem ?? (json === firstJson ? restored.note : null),
  };
}

export function useMatrixForm(source: MatrixFormSource): MatrixForm {
  const { original } = source;
  const { library } = useServices();
  const stack = useStack();
  const { folder } = useActiveFolder();
  const { form, ...drafted } = useDraftedForm(source);
  const { control, handleSubmit } = form;
  const size = SIZE_RULE.safeParse(useWatch({ control, name: "size" }));
  const cursor = usePairCursor(size.data ?? 0);
  const { runAction, busy, problem } = useAsyncAction();
  const resume = useEffectEvent(() =>
    cursor.goTo(cellToResume(source.restored.content, original?.content, cursor.pages.flat()), {
      resumes: true,
    }),
  );
  useEffect(() => void resume(), []);

  const firstBadCell = ({ cells }: FieldErrors<MatrixFields>): Pair | undefined =>
    cursor.pages.flat().find(([i, j]) => cells?.[i]?.[j]);
  const store = async (matrix: MatrixEntry): Promise<void> => {
    const matrixId = await drafted.draft.save(() =>
      original
        ? editMatrix(library, original.record, matrix).then(() => original.record.id)
        : addMatrix(library, folder.id, { ...matrix, source: { origin: "entered", n: matrix.n } }),
    );
    stack.popTo("Factorization", { matrixId });
  };
  const showProblem = (errors: FieldErrors<MatrixFields>): void => {
    if (!errors.name && !errors.size && !errors.n && !errors.names) {
      cursor.goTo(firstBadCell(errors));
    }
  };

  return {
    control,
    k: size.data ?? null,
    sizeError: size.error?.issues[0].message,
    cursor,
    ...drafted,
    busy,
    problem,
    save: () =>
      handleSubmit(
        (matrix) => (drafted.draft.isClosed() ? undefined : runAction(() => store(matrix))),
        showProblem,
      )(),
  };
}
