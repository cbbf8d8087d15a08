import {memo, useCallback} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {ListRenderItemInfo} from 'react-native';
import {LanguageNotes} from './LanguageNotes';
import {HALF_PADDING} from './layout';
import {TurnRow} from './TurnRow';
import {useFollowNewestTurn} from './useFollowNewestTurn';

/** In list heights. A half's list is short, so this is about 25 rows. */
const RENDER_WINDOW_SIZE = 11;

function getTurnKey(turnId: string): string {
  return turnId;
}

export const TurnList = memo(function TurnListView({
  turnIds,
}: {
  turnIds: string[];
}) {
  const newestTurnId = turnIds[turnIds.length - 1];
  const {listRef, listProps, newestTurnHandlers} =
    useFollowNewestTurn(newestTurnId);

  const renderTurn = useCallback(
    ({item: turnId}: ListRenderItemInfo<string>) =>
      turnId === newestTurnId ? (
        <TurnRow isNewest turnId={turnId} {...newestTurnHandlers} />
      ) : (
        <TurnRow turnId={turnId} />
      ),
    [newestTurnId, newestTurnHandlers],
  );

  return (
    <FlatList
      ref={listRef}
      data={turnIds}
      keyExtractor={getTurnKey}
      renderItem={renderTurn}
      ListHeaderComponent={LanguageNotes}
      initialNumToRender={4}
      windowSize={RENDER_WINDOW_SIZE}
      scrollEventThrottle={32}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: HALF_PADDING,
  },
});
