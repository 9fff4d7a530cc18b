import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { PropsWithChildren, ReactElement } from "react";

import type { StackParams, TabParams } from "@/core/navigation";
import { activeFolder } from "@/core/library/catalog";
import { useCatalog } from "@/core/state/services";
import { ShieldedWindow, TapShieldProvider } from "@/shared/components/tap-shield";
import { AnalysisScreen } from "@/features/analysis/screens/analysis-screen";
import { ComparisonScreen } from "@/features/analysis/screens/comparison-screen";
import { FitScreen } from "@/features/analysis/screens/fit-screen";
import { GroupsScreen } from "@/features/analysis/screens/groups-screen";
import { RelatedScreen } from "@/features/analysis/screens/related-screen";
import { ScaleScreen } from "@/features/analysis/screens/scale-screen";
import { SummaryScreen } from "@/features/analysis/screens/summary-screen";
import { ValuesScreen } from "@/features/analysis/screens/values-screen";
import { CsvPreviewScreen } from "@/features/csv-import/screens/csv-preview-screen";
import { DistributionsScreen } from "@/features/distributions/screens/distributions-screen";
import { CorrelationScreen } from "@/features/factors/screens/correlation-screen";
import { FactorizationScreen } from "@/features/factors/screens/factorization-screen";
import { FactorsScreen } from "@/features/factors/screens/factors-screen";
import { MatrixEditorScreen } from "@/features/factors/screens/matrix-editor-screen";
import { FoldersScreen } from "@/features/folders/screens/folders-screen";
import { FolderResultsScreen } from "@/features/results/screens/folder-results-screen";
import { SavedHistogramScreen } from "@/features/results/screens/saved-histogram-screen";
import { SavedResultScreen } from "@/features/results/screens/saved-result-screen";
import { SampleEditorScreen } from "@/features/samples/screens/sample-editor-screen";
import { SamplesScreen } from "@/features/samples/screens/samples-screen";
import { SettingsScreen } from "@/features/settings/screens/settings-screen";
import { TableScreen } from "@/features/tables/screens/table-screen";
import { useColors } from "@/shared/theme/colors";

import { FloatingTabs } from "./floating-tabs";
import { ScreenBoundary } from "./screen-boundary";

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

/** Starts its screen afresh in each folder, with no selection, search or error left over. */
function PerFolder({ children }: PropsWithChildren): ReactElement {
  const { id } = useCatalog(activeFolder);
  return <ScreenBoundary key={id}>{children}</ScreenBoundary>;
}

function guarded({ children }: PropsWithChildren): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabs {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
    >
      <Tab.Group screenLayout={({ children }) => <PerFolder>{children}</PerFolder>}>
        <Tab.Screen name="Samples" component={SamplesScreen} />
        <Tab.Screen name="Factors" component={FactorsScreen} />
      </Tab.Group>
      <Tab.Screen name="Distributions" component={DistributionsScreen} />
      <Tab.Screen name="Folders" component={FoldersScreen} />
    </Tab.Navigator>
  );
}

export function Navigators(): ReactElement {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
        layout={({ state, children }) => (
          <TapShieldProvider>
            <ShieldedWindow scene={state.routes[state.index].key}>{children}</ShieldedWindow>
          </TapShieldProvider>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        <Stack.Screen name="Values" component={ValuesScreen} />
        <Stack.Screen name="Table" component={TableScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="Groups" component={GroupsScreen} />
        <Stack.Screen name="Scale" component={ScaleScreen} />
        <Stack.Screen name="Related" component={RelatedScreen} />
        <Stack.Screen name="Fit" component={FitScreen} />
        <Stack.Screen name="CsvPreview" component={CsvPreviewScreen} />
        <Stack.Screen name="Correlation" component={CorrelationScreen} />
        <Stack.Screen name="MatrixEditor" component={MatrixEditorScreen} />
        <Stack.Screen name="Factorization" component={FactorizationScreen} />
        <Stack.Screen name="FolderResults" component={FolderResultsScreen} />
        <Stack.Screen name="SavedResult" component={SavedResultScreen} />
        <Stack.Screen name="SavedHistogram" component={SavedHistogramScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
