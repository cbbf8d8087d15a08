import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppSelector} from '../../redux/hooks';
import {
  selectSpeakState,
  selectTurnIds,
} from '../../redux/selectors/conversation';
import {ConsentSheet} from './ConsentSheet';
import {Greeting} from './Greeting';
import {HalfBanner} from './HalfBanner';
import {useHalf} from './HalfContext';
import {HALF_PADDING, layoutStyles} from './layout';
import type {Overlay} from './overlay';
import {PartnerSpeakingCard} from './PartnerSpeakingCard';
import {PlaybackRow} from './PlaybackRow';
import {RecordingPanel} from './RecordingPanel';
import {SpeakRow} from './SpeakRow';
import {TurnList} from './TurnList';
import {TurnMenu} from './TurnMenu';

const FILL_FADE_MS = 200;

/** One person's half. The partner's is rotated, so its controls lie at the top of the phone. */
export function ConversationHalf({overlay}: {overlay: Overlay | null}) {
  const {side, sideColors} = useHalf();
  const insets = useSafeAreaInsets();
  const turnIds = useAppSelector(selectTurnIds);
  const speakState = useAppSelector(state => selectSpeakState(state, side));

  const isRecording = speakState === 'recording';
  const isWaiting = speakState === 'waiting';
  const edgeInset = side === 'A' ? insets.bottom : insets.top;
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isRecording ? 1 : 0, {duration: FILL_FADE_MS}),
  }));

  return (
    <View
      testID={`half-${side}`}
      // Starting from the inset gives both people the same usable height.
      style={[
        styles.half,
        side === 'B' && layoutStyles.rotated,
        {flexBasis: edgeInset, backgroundColor: sideColors.half},
      ]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: sideColors.fill},
          fillStyle,
        ]}
      />
      <View style={styles.body}>
        <View
          aria-hidden={isRecording}
          style={[styles.transcript, isRecording && styles.hidden]}>
          {turnIds.length > 0 ? (
            <TurnList turnIds={turnIds} />
          ) : (
            !isWaiting && <Greeting />
          )}
        </View>
        {isRecording && <RecordingPanel />}
      </View>
      {isWaiting && <PartnerSpeakingCard />}
      {!isRecording && <HalfBanner style={styles.banner} />}
      <View style={[styles.controls, {paddingBottom: Math.max(edgeInset, 4)}]}>
        <SpeakRow />
        <PlaybackRow />
      </View>
      {overlay?.type === 'menu' && <TurnMenu turnId={overlay.turnId} />}
      {overlay?.type === 'consent' && side === 'B' && <ConsentSheet />}
    </View>
  );
}

const styles = StyleSheet.create({
  half: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
  body: {flex: 1, marginBottom: 8},
  transcript: {flex: 1},
  hidden: {opacity: 0},
  banner: {marginHorizontal: HALF_PADDING, marginBottom: 8},
  controls: {gap: 4, paddingHorizontal: HALF_PADDING},
});
