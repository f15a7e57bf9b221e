import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { Fragment, type ReactElement, useRef, useState } from "react";
import { View } from "react-native";

import { spacing } from "../../ui/theme";
import {
  FollowingScrollView,
  INITIAL_SCROLL_POSITION,
  type ScrollPosition,
} from "./FollowingScrollView";

const ESTIMATED_BLOCK_HEIGHT = 600;
const LIST_STYLE = { flex: 1 };

type RunScrollerProps<Item> = {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header: ReactElement | null;
  footer: ReactElement;
  /** Comes last. The plain scroll view follows no further than its start. */
  outcome: ReactElement | null;
  /** Output is followed to its end; diagnostics alone are read from the start. */
  hasOutput: boolean;
};

function getContentStyle(hasOutput: boolean): Record<string, number> {
  return {
    paddingTop: hasOutput ? 10 : 0,
    paddingRight: spacing.screen,
    paddingBottom: 10,
    paddingLeft: spacing.screen,
  };
}

/**
 * A plain scroll view, which takes an update within a frame, until `isVirtualized`. The virtualized
 * list that replaces it continues at the same position.
 */
export function RunScroller<Item extends { type: string }>({
  isVirtualized,
  ...props
}: RunScrollerProps<Item> & { isVirtualized: boolean }): ReactElement {
  const positionRef = useRef(INITIAL_SCROLL_POSITION);
  const [outcomeOffset, setOutcomeOffset] = useState<number | null>(null);
  if (isVirtualized)
    return <VirtualizedScroller {...props} getInitialPosition={() => positionRef.current} />;

  const { items, renderItem, header, footer, outcome, hasOutput } = props;
  return (
    <FollowingScrollView
      isFollowingEnabled={hasOutput}
      maxFollowOffset={outcomeOffset}
      onPositionChange={(position) => {
        positionRef.current = position;
      }}
      tabIndex={0}
      style={LIST_STYLE}
      contentContainerStyle={getContentStyle(hasOutput)}
    >
      {header}
      {items.map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {footer}
      {outcome && (
        <View onLayout={(event) => setOutcomeOffset(event.nativeEvent.layout.y)}>{outcome}</View>
      )}
    </FollowingScrollView>
  );
}

function VirtualizedScroller<Item extends { type: string }>({
  items,
  renderItem,
  header,
  footer,
  outcome,
  hasOutput,
  getInitialPosition,
}: RunScrollerProps<Item> & { getInitialPosition: () => ScrollPosition }): ReactElement {
  const [{ offset, isFollowingEnd }] = useState(getInitialPosition);
  const isAtEnd = hasOutput && isFollowingEnd;
  const listRef = useRef<LegendListRef>(null);

  // `initialScrollOffset` would be resolved against estimated sizes, and so to other lines.
  function restoreOffset(): void {
    if (!isFollowingEnd) void listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <LegendList
      ref={listRef}
      data={items}
      extraData={renderItem}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(_item, index) => String(index)}
      getItemType={(item) => item.type}
      recycleItems={false}
      estimatedItemSize={hasOutput ? ESTIMATED_BLOCK_HEIGHT : undefined}
      initialScrollAtEnd={isAtEnd}
      onLoad={restoreOffset}
      maintainScrollAtEnd={isAtEnd}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          {footer}
          {outcome}
        </>
      }
      tabIndex={0}
      style={LIST_STYLE}
      contentContainerStyle={getContentStyle(hasOutput)}
    />
  );
}
