import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { type Control, type FieldErrors, useForm, useWatch } from "react-hook-form";

import { addMatrix, editMatrix } from "@/core/library/matrices";
import { useStack } from "@/core/navigation";
import { useActiveShelf, useWorkbench } from "@/core/state/workbench";
import {
  type MatrixDraft,
  type MatrixFields,
  matrixFields,
  matrixFormRule,
  type Pair,
  pairPages,
  SIZE_RULE,
} from "@/domain/records/matrix-form";
import { nameRule } from "@/domain/records/names";
import { useAttempt } from "@/shared/hooks/use-attempt";

import type { StoredMatrix } from "./use-matrix";

export type MatrixControl = Control<MatrixFields, unknown, MatrixDraft>;

export interface MatrixForm {
  readonly control: MatrixControl;
  /** Null while the size field holds no valid size. */
  readonly k: number | null;
  readonly sizeError: string | undefined;
  readonly pages: readonly Pair[][];
  readonly page: number;
  /** The cell that takes the focus when its page appears. */
  readonly focused: Pair | null;
  readonly turnTo: (page: number) => void;
  readonly next: (cell: Pair) => void;
  readonly unsaved: boolean;
  readonly hasSaved: () => boolean;
  readonly busy: boolean;
  readonly problem: string | null;
  readonly save: () => void;
}

export function useMatrixForm(original: StoredMatrix | null): MatrixForm {
  const { library } = useWorkbench();
  const stack = useStack();
  const { folder, shelf } = useActiveShelf();
  const [defaultValues] = useState(() =>
    matrixFields(original && { ...original.content, name: original.entry.name }),
  );
  const resolver = zodResolver(matrixFormRule(nameRule(shelf?.matrices ?? [], original?.entry.id)));
  const { control, handleSubmit, setFocus, formState } = useForm({ defaultValues, resolver });
  const size = SIZE_RULE.safeParse(useWatch({ control, name: "size" }));
  const pages = pairPages(size.data ?? 0);
  const [place, setPlace] = useState<{ page: number; focused: Pair | null }>({
    page: 0,
    focused: null,
  });
  const page = Math.min(place.page, Math.max(0, pages.length - 1));
  const { attempt, busy, problem } = useAttempt();
  const saved = useRef(false);

  const goTo = (cell: Pair | undefined): void => {
    if (!cell) return;
    const target = pages.findIndex((pairs) => pairs.includes(cell));
    if (target === page) setFocus(`cells.${cell[0]}.${cell[1]}`);
    else setPlace({ page: target, focused: cell });
  };
  const firstBadCell = ({ cells }: FieldErrors<MatrixFields>): Pair | undefined =>
    pages.flat().find(([i, j]) => cells?.[i]?.[j]);
  const store = async (draft: MatrixDraft): Promise<void> => {
    if (original) await editMatrix(library, original.entry, draft);
    const matrixId =
      original?.entry.id ?? (await addMatrix(library, folder.id, draft, { origin: "entered" }));
    saved.current = true;
    stack.popTo("Factorization", { matrixId });
  };
  const showProblem = (errors: FieldErrors<MatrixFields>): void => {
    if (!errors.name && !errors.size && !errors.names) goTo(firstBadCell(errors));
  };

  return {
    control,
    k: size.data ?? null,
    sizeError: size.error?.issues[0].message,
    pages,
    page,
    focused: place.focused,
    turnTo: (target) => setPlace({ page: target, focused: pages[target][0] }),
    next: ([row, column]) =>
      goTo(pages.flat().find(([i, j]) => i > row || (i === row && j > column))),
    unsaved: formState.isDirty,
    hasSaved: () => saved.current,
    busy,
    problem,
    save: () => handleSubmit((draft) => attempt(() => store(draft)), showProblem)(),
  };
}
