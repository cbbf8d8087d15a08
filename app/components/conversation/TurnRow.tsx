import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsMirrored} from '../../context/ReaderContext';
import {RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectTurn} from '../../redux/selectors/conversation';
import {retryTurn} from '../../redux/thunks/turns';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';
import {useHalf} from './HalfContext';
import {CONTROL_MAX_FONT_SCALE} from './layout';
import {ReplayButton} from './ReplayButton';
import {getTurnAppearance} from './turnAppearance';
import {TurnText} from './TurnText';
import type {NewestTurnLayoutHandlers} from './turnListScroller';

const TAIL_RADIUS = 4;

interface TurnRowProps extends Partial<NewestTurnLayoutHandlers> {
  turnId: string;
  isNewest?: boolean;
}

/** One turn as this half's reader sees it. Their own turns align to the end. */
export const TurnRow = memo(function TurnRowView({
  turnId,
  isNewest = false,
  onRowLayout,
  onMainTextLayout,
}: TurnRowProps) {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const {side, t, setOverlay} = useHalf();
  const isMirrored = useIsMirrored();
  const turn = useAppSelector(state => selectTurn(state, turnId));
  if (!turn) {
    return null;
  }

  const appearance = getTurnAppearance(turn, side, isNewest, theme);
  const isOnRight = appearance.isOwn !== isMirrored;
  const {isLarge} = appearance;
  const canEdit = turn.originalText !== '';
  const text = (
    <TurnText
      turn={turn}
      appearance={appearance}
      onMainTextLayout={onMainTextLayout}
    />
  );
  const bubbleStyle = [
    styles.bubble,
    isLarge && styles.largeBubble,
    isOnRight ? styles.tailRight : styles.tailLeft,
    {backgroundColor: appearance.backgroundColor},
  ];

  return (
    <View
      testID="turn"
      onLayout={onRowLayout}
      style={[styles.row, isOnRight && styles.reversed]}>
      {canEdit ? (
        <Touchable
          accessibilityHint={t('turn.edit')}
          onPress={() => setOverlay({type: 'editor', turnId})}
          style={bubbleStyle}>
          {text}
        </Touchable>
      ) : (
        <View style={bubbleStyle}>{text}</View>
      )}
      {turn.status === 'failed' ? (
        <Button
          variant="outlined"
          size="compact"
          icon="refresh"
          label={t('turn.retry')}
          color={theme.colors.error}
          maxFontScale={CONTROL_MAX_FONT_SCALE}
          style={styles.retry}
          onPress={() => dispatch(retryTurn(turnId))}
        />
      ) : (
        <View
          style={[
            styles.actions,
            appearance.isOwn && isLarge && styles.besideOriginal,
            !isLarge && (isOnRight ? styles.reversed : styles.inline),
          ]}>
          {turn.status === 'done' && (
            <>
              <ReplayButton turn={turn} isProminent={isLarge} />
              <IconButton
                icon="dots-horizontal"
                label={t('turn.more')}
                onPress={() => setOverlay({type: 'menu', turnId})}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 6},
  inline: {flexDirection: 'row'},
  reversed: {flexDirection: 'row-reverse'},
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  largeBubble: {
    flexGrow: 1,
    minHeight: 96,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  tailLeft: {borderBottomLeftRadius: TAIL_RADIUS},
  tailRight: {borderBottomRightRadius: TAIL_RADIUS},
  actions: {minWidth: 48, alignSelf: 'flex-end'},
  besideOriginal: {alignSelf: 'flex-start'},
  retry: {maxWidth: '45%', marginHorizontal: 4},
});
