import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { GUTTER, SPACING } from "@/constants/theme";
import { useAsyncValue } from "@/hooks/use-async-value";
import { createSearch } from "@/utils/search";
import { InputCell } from "./fields/InputCell";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { LoadingList } from "./LoadingList";
import {
  LoadErrorMessage,
  StateMessage,
  type StateMessageProps,
} from "./StateMessage";

type SearchableListProps<Item> = {
  /** A plural noun, such as "contacts". */
  subject: string;
  /** `loadItems` and `getSearchText` must keep their identity between renders. */
  loadItems(): Promise<Item[]>;
  getSearchText(item: Item): string;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyState: StateMessageProps;
};

/** A virtualized picker list with its search field and its loading, error, empty and no-match states. */
export function SearchableList<Item>({
  subject,
  loadItems,
  getSearchText,
  getKey,
  renderItem,
  emptyState,
}: SearchableListProps<Item>) {
  const { status, value: items, reload } = useAsyncValue(loadItems);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const searchItems = useMemo(
    () => createSearch(items ?? [], getSearchText),
    [items, getSearchText]
  );
  const matches = useMemo(
    () => searchItems(deferredQuery),
    [searchItems, deferredQuery]
  );

  if (status === "error")
    return <LoadErrorMessage subject={`your ${subject}`} onRetry={reload} />;
  if (items?.length === 0) return <StateMessage {...emptyState} />;

  return (
    <>
      <View style={styles.search}>
        <InputCell
          aria-label={`Search ${subject}`}
          placeholder={`Search ${subject}`}
          inputMode="search"
          autoCorrect={false}
          value={query}
          leading={<Icon name="magnifying-glass" size={15} color="tertiary" />}
          trailing={
            query !== "" && (
              <IconButton
                icon="xmark"
                label="Clear search"
                size={16}
                onPress={() => setQuery("")}
              />
            )
          }
          onChangeText={setQuery}
        />
      </View>
      {status === "loading" && <LoadingList rowHeight={64} />}
      {status === "ready" && matches.length === 0 && (
        <StateMessage
          icon="magnifying-glass"
          title="No matches"
          message={`None of your ${subject} matches that. Try fewer letters.`}
        />
      )}
      {matches.length > 0 && (
        <FlatList
          data={matches}
          keyExtractor={getKey}
          renderItem={({ item }) => renderItem(item)}
          initialNumToRender={14}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
});
