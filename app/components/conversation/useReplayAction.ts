import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectPlayback,
  selectSideState,
} from '../../redux/selectors/conversation';
import {selectLanguageSupport} from '../../redux/selectors/languages';
import {replayTurn, stopPlayback} from '../../redux/thunks/playback';
import type {DoneTurn} from '../../types/conversation';
import type {IconName} from '../Icon';
import {useHalf} from './HalfContext';

interface ReplayAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Returns Listen or Stop for `turn`, or null if this half is text only or the translation has no voice. */
export function useReplayAction(turn: DoneTurn): ReplayAction | null {
  const dispatch = useAppDispatch();
  const {side, language, otherLanguage, t} = useHalf();
  const targetLanguage = turn.side === side ? otherLanguage : language;
  const canReplay = useAppSelector(
    state =>
      !selectSideState(state, side).textOnly &&
      selectLanguageSupport(state, targetLanguage.code).canSpeak,
  );
  const isPlaying = useAppSelector(
    state => selectPlayback(state)?.turnId === turn.id,
  );

  if (!canReplay) {
    return null;
  }
  if (isPlaying) {
    return {
      icon: 'stop',
      label: t('turn.stop'),
      onPress: () => dispatch(stopPlayback()),
    };
  }
  return {
    icon: 'volume-high',
    label: t('turn.play'),
    onPress: () => dispatch(replayTurn({turnId: turn.id, side})),
  };
}
