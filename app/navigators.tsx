import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import type { StackParams, TabParams } from "@/core/navigation";
import { AnalysisScreen } from "@/features/analysis/screens/analysis-screen";
import { FoldersScreen } from "@/features/folders/screens/folders-screen";
import { SampleEditorScreen } from "@/features/samples/screens/sample-editor-screen";
import { SamplesScreen } from "@/features/samples/screens/samples-screen";
import { useColors } from "@/shared/theme/colors";

import { FloatingTabs } from "./floating-tabs";

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabs {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Samples" component={SamplesScreen} />
      <Tab.Screen name="Folders" component={FoldersScreen} />
    </Tab.Navigator>
  );
}

export function Navigators(): ReactElement {
  const { ground } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
