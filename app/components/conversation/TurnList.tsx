import {memo, useLayoutEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {IconButton} from '../IconButton';
import {useHalf} from './HalfContext';
import {LanguageNotes} from './LanguageNotes';
import {HALF_PADDING} from './layout';
import {createTurnListScroller} from './turnListScroller';
import {TurnRow} from './TurnRow';

const TURNS_PER_PAGE = 40;

/**
 * Renders the latest page of turns, so a long conversation costs no more than
 * a short one. A virtualized list would mount a new turn frames later.
 */
export const TurnList = memo(function TurnListView({
  turnIds,
}: {
  turnIds: string[];
}) {
  const {t} = useHalf();
  const listRef = useRef<ScrollView>(null);
  const [scroller] = useState(() =>
    createTurnListScroller(y =>
      listRef.current?.scrollTo({y, animated: false}),
    ),
  );
  const newestTurnId = turnIds[turnIds.length - 1];
  // The next turn returns the list to one page.
  const [paging, setPaging] = useState({newestTurnId, pageCount: 1});
  const pageCount = paging.newestTurnId === newestTurnId ? paging.pageCount : 1;
  const visibleTurnIds = turnIds.slice(-pageCount * TURNS_PER_PAGE);

  useLayoutEffect(() => scroller.resetNewestTurn(), [scroller, newestTurnId]);

  function showEarlierTurns(): void {
    scroller.prepareForPrepend();
    setPaging({newestTurnId, pageCount: pageCount + 1});
  }

  return (
    <ScrollView
      ref={listRef}
      contentContainerStyle={styles.content}
      onLayout={scroller.onListLayout}
      onContentSizeChange={scroller.onContentSizeChange}>
      {visibleTurnIds.length < turnIds.length ? (
        <IconButton
          testID="earlier-turns"
          icon="chevron-double-up"
          label={t('turn.more')}
          style={styles.earlier}
          onPress={showEarlierTurns}
        />
      ) : (
        <LanguageNotes />
      )}
      {visibleTurnIds.map(turnId =>
        turnId === newestTurnId ? (
          // Its own key mounts the row again, with a layout event, when a turn becomes the newest.
          <TurnRow
            key={`newest-${turnId}`}
            isNewest
            turnId={turnId}
            {...scroller.newestTurnHandlers}
          />
        ) : (
          <TurnRow key={turnId} turnId={turnId} />
        ),
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: HALF_PADDING,
  },
  earlier: {alignSelf: 'center'},
});
