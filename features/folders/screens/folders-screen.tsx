import type { ReactElement } from "react";

import { useFolderList } from "@/features/folders/hooks/use-folder-list";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { ButtonRow } from "@/shared/components/button-row";
import { IconButton } from "@/shared/components/icon-button";
import { ItemSheet } from "@/shared/components/item-sheet";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { RowList } from "@/shared/components/row-list";
import { SwipeRow } from "@/shared/components/swipe-row";
import { NameForm } from "@/shared/forms/name-form";

export function FoldersScreen(): ReactElement {
  const list = useFolderList();
  const stopCreating = (): void => list.setCreating(false);
  const header = (
    <ButtonRow>
      <PillButton grow label="New folder" onPress={() => list.setCreating(true)} />
      <PillButton grow variant="outlined" label="Saved results" onPress={list.openResults} />
    </ButtonRow>
  );
  return (
    <Page
      title="Folders"
      problem={list.problem}
      subtitle="Tap a folder to work in it."
      hasList
      action={
        <IconButton label="Settings" icon="cog-outline" color="text" onPress={list.openSettings} />
      }
    >
      <RowList
        items={list.folders}
        header={header}
        showEnd
        row={(folder) => (
          <SwipeRow
            title={folder.name}
            detail={list.contentsOf(folder)}
            rail={folder.isActive ? "accent" : "border"}
            badge={folder.isActive && { text: "Active", tone: "accent" }}
            onPress={() => list.activate(folder)}
            onManage={(step) => list.manage(folder, step)}
          />
        )}
      />
      {list.managed && <ItemSheet item={list.managed} onClose={list.stopManaging} />}
      {list.creating && (
        <BottomSheet title="New folder" onClose={stopCreating}>
          <NameForm name="" rule={list.newNameRule} save={list.create} onSaved={stopCreating} />
        </BottomSheet>
      )}
    </Page>
  );
}
