import type { ReactElement } from "react";
import { View } from "react-native";

import { LabeledInput } from "@/shared/forms/labeled-input";
import type { Search } from "@/shared/hooks/use-search";
import { layout } from "@/shared/theme/sizes";

import { IconButton } from "./icon-button";
import { RowList } from "./row-list";
import { ThemedText } from "./themed-text";

interface SearchableListProps<T> {
  readonly label: string;
  readonly search: Search<T>;
  readonly row: (item: T) => ReactElement;
  readonly header?: ReactElement | false;
  /** For a list with no items at all. */
  readonly empty?: ReactElement;
}

export function SearchableList<T extends { readonly id: string }>({
  label,
  search: { offered, query, setQuery, matches },
  row,
  header,
  empty,
}: SearchableListProps<T>): ReactElement {
  const field = offered && (
    <View style={layout.row}>
      <View style={layout.fill}>
        <LabeledInput
          hideLabel
          label={label}
          placeholder={label}
          autoCapitalize="none"
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {query !== "" && (
        <IconButton label="Clear search" icon="close" onPress={() => setQuery("")} />
      )}
    </View>
  );
  const noMatch = (
    <ThemedText color="secondary" aria-live="polite">
      {`Nothing matches “${query.trim()}”. Try fewer letters, or clear the search.`}
    </ThemedText>
  );
  return (
    <RowList
      items={matches}
      row={row}
      header={
        Boolean(header || field) && (
          <>
            {header}
            {field}
          </>
        )
      }
      empty={query === "" ? empty : noMatch}
    />
  );
}
