import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { CorrelationMethod } from "@/domain/records/correlation-method";
import type { SavedRow } from "@/domain/records/saved-rows";

export type TabParams = {
  Samples: undefined;
  Factors: undefined;
  Distributions: undefined;
  Folders: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SampleEditor: { sampleId?: string };
  Analysis: { sampleId: string };
  Values: { sampleId: string };
  Table: { tableId: string };
  Summary: undefined;
  Comparison: { sampleIds: readonly string[] };
  /** One sample by a column of its table, or several samples as the groups. */
  Groups: { sampleIds: readonly string[] };
  Scale: { name?: string; items: { sampleId: string; reversed: boolean }[] };
  /** x, then y. `matrixR` is the cell that was tapped, and `builtMatrixId` their new matrix. */
  Related: { sampleIds: readonly string[]; matrixR?: number; builtMatrixId?: string };
  Fit: { sampleId: string };
  CsvPreview: { target: "samples" | "matrix" };
  /** With a `matrixId`, that matrix is built again. */
  Correlation: { sampleIds: readonly string[]; matrixId?: string; method?: CorrelationMethod };
  MatrixEditor: { matrixId?: string };
  Factorization: { matrixId: string };
  FolderResults: { folderId: string };
  SavedResult: { folderId: string; id: string };
  SavedHistogram: { folderId: string; id: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = Readonly<
  Pick<NativeStackScreenProps<StackParams, Name>, "route">
>;

export function useStack(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

export function useOpenSaved(): (row: SavedRow) => void {
  const stack = useStack();
  return ({ collection, folderId, id }) =>
    stack.navigate(collection === "results" ? "SavedResult" : "SavedHistogram", { folderId, id });
}
