import type {LayoutChangeEvent} from 'react-native';
import {createTurnListScroller} from '../../app/components/conversation/turnListScroller';

const LIST_HEIGHT = 200;

function createLayoutEvent(y: number, height: number) {
  return {
    nativeEvent: {layout: {x: 0, y, width: 390, height}},
  } as LayoutChangeEvent;
}

function showNewestTurn(rowY: number, rowHeight: number, mainTextY: number) {
  const scrollTo = jest.fn();
  const scroller = createTurnListScroller(scrollTo);
  scroller.onListLayout(createLayoutEvent(0, LIST_HEIGHT));
  scroller.newestTurnHandlers.onRowLayout(createLayoutEvent(rowY, rowHeight));
  scroller.newestTurnHandlers.onMainTextLayout(
    createLayoutEvent(mainTextY, 30),
  );
  return {scroller, scrollTo};
}

test('a turn that fits ends at the end of the list', () => {
  const {scrollTo} = showNewestTurn(500, 100, 40);

  expect(scrollTo).toHaveBeenLastCalledWith(400);
});

test('a turn that is taller than the list starts just above its main text', () => {
  const {scrollTo} = showNewestTurn(500, 400, 106);

  expect(scrollTo).toHaveBeenLastCalledWith(600);
});

test('an older turn that grows does not scroll the list', () => {
  const {scroller, scrollTo} = showNewestTurn(500, 100, 40);
  scrollTo.mockClear();

  scroller.newestTurnHandlers.onRowLayout(createLayoutEvent(530, 100));

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a new turn of the same height scrolls the list', () => {
  const {scroller, scrollTo} = showNewestTurn(500, 100, 40);

  scroller.resetNewestTurn();
  scroller.newestTurnHandlers.onRowLayout(createLayoutEvent(560, 100));

  expect(scrollTo).toHaveBeenLastCalledWith(460);
});

test('earlier turns are added above the reader without moving the text', () => {
  const {scroller, scrollTo} = showNewestTurn(500, 100, 40);
  scroller.onContentSizeChange(390, 600);

  scroller.prepareForPrepend();
  scroller.onContentSizeChange(390, 1500);

  expect(scrollTo).toHaveBeenLastCalledWith(900);
});
