import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { type NativeScrollEvent, ScrollView, type ScrollViewProps } from "react-native";

const END_THRESHOLD = 24;

export type ScrollPosition = { offset: number; isFollowingEnd: boolean };

export const INITIAL_SCROLL_POSITION: ScrollPosition = { offset: 0, isFollowingEnd: true };

type FollowingScrollViewProps = ScrollViewProps & {
  isFollowingEnabled: boolean;
  /** Following stops at this offset, if the content is long enough to scroll past it. */
  maxFollowOffset: number | null;
  onPositionChange: (position: ScrollPosition) => void;
};

/** Stays at its end as the content grows, unless the user has scrolled away from there. */
export function FollowingScrollView({
  isFollowingEnabled,
  maxFollowOffset,
  onPositionChange,
  ...props
}: FollowingScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const positionRef = useRef(INITIAL_SCROLL_POSITION);
  const isDraggingRef = useRef(false);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const offset = contentOffset.y;
    const isAtEnd = contentSize.height - layoutMeasurement.height - offset <= END_THRESHOLD;
    // New content also moves the end away, so only a scroll towards the start stops following.
    const isStillFollowing =
      positionRef.current.isFollowingEnd && offset >= positionRef.current.offset;
    positionRef.current = { offset, isFollowingEnd: isAtEnd || isStillFollowing };
    onPositionChange(positionRef.current);
  }

  function scrollToEndIfFollowing(): void {
    if (!isFollowingEnabled || !positionRef.current.isFollowingEnd || isDraggingRef.current) return;
    if (maxFollowOffset === null) scrollViewRef.current?.scrollToEnd({ animated: false });
    else scrollViewRef.current?.scrollTo({ y: maxFollowOffset, animated: false });
  }

  function followEnd(): void {
    scrollToEndIfFollowing();
    // Android runs a scroll command before the layout changes of the same frame.
    requestAnimationFrame(scrollToEndIfFollowing);
  }

  const handleMaxOffsetChange = useEffectEvent(followEnd);
  useEffect(() => {
    if (maxFollowOffset !== null) handleMaxOffsetChange();
  }, [maxFollowOffset]);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      onScrollBeginDrag={() => {
        isDraggingRef.current = true;
      }}
      onScrollEndDrag={() => {
        isDraggingRef.current = false;
      }}
      onContentSizeChange={followEnd}
      onLayout={followEnd}
    />
  );
}
