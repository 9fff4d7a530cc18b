import { type ReactElement, useState } from "react";
import type { ZodType } from "zod";

import { NameForm } from "@/shared/forms/name-form";

import { BottomSheet } from "./bottom-sheet";
import { ConfirmDelete } from "./confirm-delete";
import { type Move, MoveForm } from "./move-form";
import { PillButton } from "./pill-button";

const MOVE = "Move to another folder";

export type ItemStep = "menu" | "rename" | "move" | "delete";

export interface ManagedItem {
  readonly name: string;
  readonly step: ItemStep;
  readonly nameRule: ZodType<string, string>;
  /** What else goes when this is deleted. */
  readonly consequence: string;
  readonly extra?: { readonly label: string; readonly run: () => void };
  readonly move?: Move;
  readonly rename: (name: string) => Promise<void>;
  readonly remove: () => Promise<void>;
}

interface ItemSheetProps {
  readonly item: ManagedItem;
  readonly onClose: () => void;
}

/** One modal for all steps: iOS cannot present a second while the first is closing. */
export function ItemSheet({ item, onClose }: ItemSheetProps): ReactElement {
  const [step, setStep] = useState(item.step);
  const { name, extra, move } = item;
  const titles = { menu: name, rename: "Rename", move: MOVE, delete: `Delete “${name}”?` };
  return (
    <BottomSheet title={titles[step]} onClose={onClose}>
      {step === "menu" && (
        <>
          {extra && (
            <PillButton
              variant="outlined"
              label={extra.label}
              onPress={() => {
                onClose();
                extra.run();
              }}
            />
          )}
          <PillButton variant="outlined" label="Rename" onPress={() => setStep("rename")} />
          {move && <PillButton variant="outlined" label={MOVE} onPress={() => setStep("move")} />}
          <PillButton variant="outlined" label="Delete" onPress={() => setStep("delete")} />
        </>
      )}
      {step === "rename" && (
        <NameForm name={name} rule={item.nameRule} save={item.rename} onSaved={onClose} />
      )}
      {step === "move" && move && <MoveForm {...move} onDone={onClose} />}
      {step === "delete" && (
        <ConfirmDelete consequence={item.consequence} remove={item.remove} onDone={onClose} />
      )}
    </BottomSheet>
  );
}
