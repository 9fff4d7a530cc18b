import type { ReactElement } from "react";

import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { GlyphButton } from "@/shared/components/glyph-button";
import { ItemSheet } from "@/shared/components/item-sheet";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { RowList } from "@/shared/components/row-list";
import { SlideSheet } from "@/shared/components/slide-sheet";
import { SwipeRow } from "@/shared/components/swipe-row";
import { NameForm } from "@/shared/forms/name-form";

import { useFolderList } from "../hooks/use-folder-list";

export function FoldersScreen(): ReactElement {
  const list = useFolderList();
  const stopCreating = (): void => list.setCreating(false);
  const header = (
    <>
      <ButtonRow>
        <PillButton grow label="New folder" icon="plus" onPress={() => list.setCreating(true)} />
        <PillButton grow look="outlined" label="Saved results" onPress={list.openResults} />
      </ButtonRow>
      <Banner tone="bad" text={list.problem} />
    </>
  );
  return (
    <Page
      title="Folders"
      subtitle="Tap a folder to work in it."
      hasList
      action={
        <GlyphButton label="Settings" icon="cog-outline" ink="text" onPress={list.openSettings} />
      }
    >
      <RowList
        items={list.folders}
        header={header}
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
        <SlideSheet title="New folder" onClose={stopCreating}>
          <NameForm name="" rule={list.newNameRule} save={list.create} onSaved={stopCreating} />
        </SlideSheet>
      )}
    </Page>
  );
}
