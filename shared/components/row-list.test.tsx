import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { NavigationContainer } from "@react-navigation/native";

import { RowList } from "./row-list";

jest.useFakeTimers();
jest.unmock("@shopify/flash-list");
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

const listOf = (ids) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <NavigationContainer>
      <RowList items={ids.map((id) => ({ id }))} row={({ id }) => <Text>{id}</Text>} />
    </NavigationContainer>
  </SafeAreaInsetsContext>
);

test("a row's size may arrive after a search has removed the row", async () => {
  await render(listOf(["a", "b", "c"]));
  let cell = screen.getByText("c");
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const { onLayout } = cell.props;
  await screen.rerender(listOf(["a"]));
  await act(async () => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 0, height: 0 } } }));
  expect(screen.getByText("a")).toBeOnTheScreen();
  expect(screen.queryByText("c")).toBeNull();
});
