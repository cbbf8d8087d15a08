import {useEffect, useMemo, useRef} from 'react';
import type {
  FlatList,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

/** The space kept above the large text of a turn that is taller than the list. */
const TEXT_MARGIN = 10;
const SCROLL_TOLERANCE = 24;

export interface NewestTurnLayoutHandlers {
  onRowLayout(event: LayoutChangeEvent): void;
  onLargeTextLayout(event: LayoutChangeEvent): void;
}

/**
 * Keeps the end of the list in view, or the start of the newest turn's large
 * text if that turn is taller than the list. A reader who scrolls back stays
 * there until `newestTurnId` changes.
 */
export function useFollowNewestTurn(newestTurnId: string) {
  const listRef = useRef<FlatList<string>>(null);

  const handlers = useMemo(() => {
    const layout = {
      listHeight: 0,
      contentHeight: 0,
      rowHeight: 0,
      largeTextY: 0,
    };
    let previousOffset = 0;
    let isFollowing = true;

    function getDistanceFromEnd(): number {
      const heightFromText = layout.rowHeight - layout.largeTextY + TEXT_MARGIN;
      return Math.max(0, heightFromText - layout.listHeight);
    }

    function updateLayout(changes: Partial<typeof layout>): void {
      Object.assign(layout, changes);
      if (isFollowing) {
        const offset =
          layout.contentHeight - layout.listHeight - getDistanceFromEnd();
        listRef.current?.scrollToOffset({
          offset: Math.max(0, offset),
          animated: false,
        });
      }
    }

    function onScroll({
      nativeEvent,
    }: NativeSyntheticEvent<NativeScrollEvent>): void {
      const offset = nativeEvent.contentOffset.y;
      const distanceFromEnd =
        nativeEvent.contentSize.height -
        nativeEvent.layoutMeasurement.height -
        offset;
      const isAtNewestTurn =
        distanceFromEnd <= getDistanceFromEnd() + SCROLL_TOLERANCE;
      if (isAtNewestTurn || offset < previousOffset) {
        isFollowing = isAtNewestTurn;
      }
      previousOffset = offset;
    }

    return {
      resumeFollowing(): void {
        isFollowing = true;
        updateLayout({});
      },
      listProps: {
        onScroll,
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
  }, []);

  useEffect(() => handlers.resumeFollowing(), [handlers, newestTurnId]);

  return {
    listRef,
    listProps: handlers.listProps,
    newestTurnHandlers: handlers.newestTurnHandlers,
  };
}
