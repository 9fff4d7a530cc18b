import { type ReactElement, useState } from "react";
import type { ZodType } from "zod";

import { NameForm } from "@/shared/forms/name-form";

import { BottomSheet } from "./bottom-sheet";
import { ConfirmDelete } from "./confirm-delete";
import { PillButton } from "./pill-button";

export type ItemStep = "menu" | "rename" | "delete";

export interface ManagedItem {
  readonly name: string;
  readonly step: ItemStep;
  readonly nameRule: ZodType<string, string>;
  /** What else goes when this is deleted. */
  readonly consequence: string;
  readonly extra?: { readonly label: string; readonly run: () => void };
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
  const { name, extra } = item;
  const titles = { menu: name, rename: "Rename", delete: `Delete “${name}”?` };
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
          <PillButton variant="outlined" label="Delete" onPress={() => setStep("delete")} />
        </>
      )}
      {step === "rename" && (
        <NameForm name={name} rule={item.nameRule} save={item.rename} onSaved={onClose} />
      )}
      {step === "delete" && (
        <ConfirmDelete consequence={item.consequence} remove={item.remove} onDone={onClose} />
      )}
    </BottomSheet>
  );
}
