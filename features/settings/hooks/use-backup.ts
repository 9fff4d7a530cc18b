import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import { backupFacts, madeText } from "@/core/backup/backup-wording";
import { readBackup } from "@/core/backup/read-backup";
import { changesNothing, planRestore, restoreBackup } from "@/core/backup/restore-backup";
import { noteBackupDate, writeBackup, type WrittenBackup } from "@/core/backup/write-backup";
import type { FileGateway, OpenFile } from "@/core/files/file-gateway";
import type { Library } from "@/core/library/library";
import { type Pace, pacer } from "@/core/pacing";
import { Refusal } from "@/domain/refusal";
import { useAsyncAction } from "@/shared/hooks/use-async-action";
import type { Tone } from "@/shared/theme/colors";

export interface BackupSource {
  readonly files: FileGateway;
  readonly openLibrary: () => Promise<Library>;
  /** Undefined where the settings cannot be read or written. */
  readonly lastBackupAt?: string | null;
  readonly onRestored?: () => void;
}

/** By the labels of their buttons. */
export type BackupWays = Readonly<Record<string, () => void>>;

interface Message {
  readonly tone: Tone;
  readonly text: string;
}

/** What the sheet shows. */
export type BackupStep =
  | { readonly step: "working"; readonly label: string; readonly share: number }
  | { readonly step: "deliver"; readonly ways: BackupWays }
  | {
      readonly step: "askIfKept";
      readonly made: Message;
      readonly kept: () => void;
      readonly ways: BackupWays;
    }
  | { readonly step: "confirm"; readonly facts: readonly string[]; readonly restore: () => void }
  | ({ readonly step: "done" } & Message);

export interface BackupFlow {
  readonly sheet: BackupStep | null;
  readonly problem: string | null;
  readonly backUp: () => void;
  readonly pickBackup: () => void;
  readonly onShown: () => void;
  readonly close: () => void;
}

interface Flow extends BackupSource {
  readonly show: (step: BackupStep | null) => void;
  /** Runs a stage of the flow, whose `pace` shows its progress and lets it be cancelled. */
  readonly run: (job: (pace: (label: string) => Pace) => Promise<void>) => void;
  readonly hold: (file: OpenFile) => void;
  /** Resolves once the sheet is on screen, or has been closed. */
  readonly appeared: () => Promise<void>;
  readonly close: () => void;
}

function made(written: WrittenBackup, tone: Tone): Message {
  return { tone: written.unread.length > 0 ? "caution" : tone, text: madeText(written) };
}

async function backUp(flow: Flow, pace: Pace): Promise<void> {
  const { files, show, run } = flow;
  const library = await flow.openLibrary();
  const written = await writeBackup(library, files, pace);
  const done = { step: "done", ...made(written, "good") } as const;
  const record = async (onRecorded: () => void): Promise<void> => {
    const isNoted = flow.lastBackupAt === undefined || (await noteBackupDate(library, written));
    return isNoted
      ? onRecorded()
      : show({ ...done, text: `${done.text} Storage is too full to note its date.` });
  };
  const save = async (): Promise<void> => {
    if (await files.save(written.uri)) {
      await record(() => show(done));
    }
  };
  const toFolder: BackupWays = files.canSave ? { "Save to a folder": () => run(save) } : {};
  const share = async (): Promise<void> => {
    await files.share(written.uri);
    show({
      step: "askIfKept",
      made: made(written, "accent"),
      kept: () => run(() => record(flow.close)),
      ways: { "Try again": () => run(share), ...toFolder },
    });
  };
  // A small backup is ready before iOS has presented our sheet, which must come first.
  if (Platform.OS === "ios") {
    await flow.appeared();
  }
  // This rejects if the user has closed the sheet meanwhile.
  await pace(1);
  return files.canSave
    ? show({ step: "deliver", ways: { ...toFolder, Share: () => run(share) } })
    : share();
}

async function previewBackup(flow: Flow, pace: (label: string) => Pace): Promise<void> {
  const library = await flow.openLibrary();
  if (library.refusal) {
    throw new Refusal(library.refusal);
  }
  const file = await flow.files.pickLarge();
  if (!file) {
    return;
  }
  flow.hold(file);
  const backup = await readBackup(library, file, pace("Checking the backup"));
  const restore = (): void =>
    flow.run(async (paceOf) => {
      await restoreBackup(library, backup, paceOf("Restoring"));
      flow.show({ step: "done", tone: "good", text: "The backup is restored." });
      flow.onRestored?.();
    });
  const catalog = library.catalog.getState();
  const plan = planRestore(catalog, backup);
  if (changesNothing(plan, catalog)) {
    flow.show({ step: "done", tone: "accent", text: "Everything in this backup is already here." });
    return;
  }
  flow.show({ step: "confirm", facts: backupFacts(backup, plan), restore });
}

interface Latch {
  readonly opened: Promise<void>;
  readonly open: () => void;
}

function latch(): Latch {
  let resolve: () => void;
  return { opened: new Promise((done) => (resolve = done)), open: () => resolve() };
}

export function useBackup(source: BackupSource): BackupFlow {
  const [sheet, show] = useState<BackupStep | null>(null);
  const { runAction, problem, clearProblem } = useAsyncAction();
  const running = useRef<AbortController | null>(null);
  const held = useRef<OpenFile | null>(null);
  const appearing = useRef(latch());
  const release = (): void => {
    running.current?.abort();
    held.current?.close();
  };
  useEffect(() => release, []);

  const run: Flow["run"] = (job) =>
    runAction(async () => {
      const { signal } = (running.current = new AbortController());
      const pace = (label: string): Pace => {
        show({ step: "working", label, share: 0 });
        return pacer((share) => signal.aborted || show({ step: "working", label, share }), signal);
      };
      await job(pace).catch((error: unknown) => {
        if (!signal.aborted) {
          show((last) => (last && "ways" in last ? last : null));
          throw error;
        }
      });
    });
  const close = (): void => {
    release();
    appearing.current.open();
    appearing.current = latch();
    clearProblem();
    show(null);
  };
  const flow = (): Flow => ({
    ...source,
    show,
    run,
    close,
    hold: (file) => (held.current = file),
    appeared: () => appearing.current.opened,
  });

  return {
    sheet,
    problem,
    backUp: () => run((pace) => backUp(flow(), pace("Backing up"))),
    pickBackup: () => run((pace) => previewBackup(flow(), pace)),
    onShown: () => appearing.current.open(),
    close,
  };
}
