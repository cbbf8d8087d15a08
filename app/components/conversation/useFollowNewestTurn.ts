import {useEffect, useRef, useState} from 'react';
import type {
  FlatList,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

/** The space kept above the large text of a turn that is taller than the list. */
const TEXT_MARGIN = 6;
const SCROLL_TOLERANCE = 24;

export interface NewestTurnLayoutHandlers {
  onRowLayout(event: LayoutChangeEvent): void;
  onLargeTextLayout(event: LayoutChangeEvent): void;
}

function createScrollController(scrollToOffset: (offset: number) => void) {
  const layout = {listHeight: 0, contentHeight: 0, rowHeight: 0, largeTextY: 0};
  let requestedOffset = 0;
  let previousOffset = 0;
  let isFollowing = true;

  function getTargetDistanceFromEnd(): number {
    const heightFromText = layout.rowHeight - layout.largeTextY + TEXT_MARGIN;
    return Math.max(0, heightFromText - layout.listHeight);
  }

  function updateLayout(changes: Partial<typeof layout>): void {
    Object.assign(layout, changes);
    if (isFollowing) {
      const endOffset = layout.contentHeight - layout.listHeight;
      requestedOffset = Math.max(0, endOffset - getTargetDistanceFromEnd());
      scrollToOffset(requestedOffset);
    }
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const offset = contentOffset.y;
    const distanceFromEnd =
      contentSize.height - layoutMeasurement.height - offset;
    // Layout events arrive one by one, so a requested scroll can also go back.
    const isRequested = Math.abs(offset - requestedOffset) < 1;
    if (distanceFromEnd <= getTargetDistanceFromEnd() + SCROLL_TOLERANCE) {
      isFollowing = true;
    } else if (offset < previousOffset && !isRequested) {
      isFollowing = false;
    }
    previousOffset = offset;
  }

  return {
    resumeFollowing(): void {
      isFollowing = true;
      updateLayout({});
    },
    listProps: {
      onScroll: handleScroll,
      onLayout: ({nativeEvent}: LayoutChangeEvent) =>
        updateLayout({listHeight: nativeEvent.layout.height}),
      onContentSizeChange: (_width: number, contentHeight: number) =>
        updateLayout({contentHeight}),
    },
    newestTurnHandlers: {
      onRowLayout: ({nativeEvent}) =>
        updateLayout({rowHeight: nativeEvent.layout.height}),
      onLargeTextLayout: ({nativeEvent}) =>
        updateLayout({largeTextY: nativeEvent.layout.y}),
    } satisfies NewestTurnLayoutHandlers,
  };
}

/**
 * Keeps the end of the list in view, or the start of the newest turn's large
 * text if that turn is taller than the list. A reader who scrolls back stays
 * there until `newestTurnId` changes.
 */
export function useFollowNewestTurn(newestTurnId: string) {
  const listRef = useRef<FlatList<string>>(null);
  const [{resumeFollowing, listProps, newestTurnHandlers}] = useState(() =>
    createScrollController(offset =>
      listRef.current?.scrollToOffset({offset, animated: false}),
    ),
  );

  useEffect(resumeFollowing, [resumeFollowing, newestTurnId]);

  return {listRef, listProps, newestTurnHandlers};
}
