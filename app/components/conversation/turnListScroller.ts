import type {LayoutChangeEvent} from 'react-native';

/** The space kept above the main text of a turn that is taller than the list. */
const TEXT_MARGIN = 6;

export interface NewestTurnLayoutHandlers {
  onRowLayout(event: LayoutChangeEvent): void;
  /** For the text that must be in view if the whole turn does not fit. */
  onMainTextLayout(event: LayoutChangeEvent): void;
}

/**
 * Scrolls to the newest turn whenever its size or the list's height changes.
 * Nothing else scrolls, so a reader can stay on an older turn.
 */
export function createTurnListScroller(scrollTo: (offset: number) => void) {
  const layout = {listHeight: 0, rowY: 0, rowHeight: 0, mainTextY: 0};
  let contentHeight = 0;
  let isPrepending = false;

  function updateLayout(changes: Partial<typeof layout>): void {
    Object.assign(layout, changes);
    const {listHeight, rowY, rowHeight, mainTextY} = layout;
    const offsetInRow = Math.min(
      rowHeight - listHeight,
      mainTextY - TEXT_MARGIN,
    );
    scrollTo(Math.max(0, rowY + offsetInRow));
  }

  const newestTurnHandlers: NewestTurnLayoutHandlers = {
    onRowLayout({nativeEvent}) {
      const {y, height} = nativeEvent.layout;
      // The row also moves when an older turn grows, which must not scroll.
      if (height === layout.rowHeight) {
        layout.rowY = y;
      } else {
        updateLayout({rowY: y, rowHeight: height});
      }
    },
    onMainTextLayout({nativeEvent}) {
      updateLayout({mainTextY: nativeEvent.layout.y});
    },
  };

  return {
    newestTurnHandlers,
    /** Makes the next layout of a newest turn scroll, even if it is as tall as the last one. */
    resetNewestTurn(): void {
      layout.rowHeight = 0;
    },
    /** Keeps the reader's position when earlier turns are added above it. */
    prepareForPrepend(): void {
      isPrepending = true;
    },
    onListLayout({nativeEvent}: LayoutChangeEvent): void {
      updateLayout({listHeight: nativeEvent.layout.height});
    },
    onContentSizeChange(_width: number, height: number): void {
      if (isPrepending) {
        scrollTo(height - contentHeight);
      }
      isPrepending = false;
      contentHeight = height;
    },
  };
}
