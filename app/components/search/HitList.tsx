import { space } from "@finds/core/look/tokens";
import type { Hit } from "@finds/core/search/result";
import { FlashList } from "@shopify/flash-list";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { HitListProps } from "./hitListProps";

const Gap = (): ReactNode => <View style={styles.gap} />;
/** By place, so that a new answer refills the rows on screen rather than making new ones. */
const keyOf = (_hit: Hit, place: number): string => String(place);
const NOT_ANCHORED = { disabled: true };

export function HitList(props: HitListProps): ReactNode {
  const { hits, search, renderHit, header, footer, onEndReached } = props;
  const list = useRef<FlashListRef<Hit>>(null);
  const [scrolledIn, setScrolledIn] = useState<string>();

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  return (
    <FlashList
      ref={list}
      data={hits}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderHit(item)}
      // Rows out of sight would double the work of a keystroke, so they wait for a scroll.
      drawDistance={scrolledIn === search ? 500 : 1}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > 0) setScrolledIn(search);
      }}
      maintainVisibleContentPosition={NOT_ANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  gap: { height: space.md },
});
