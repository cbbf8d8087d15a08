import {usePreventRemove} from '@react-navigation/native';
import {Suspense, useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConversationBar} from '../components/conversation/ConversationBar';
import {ConversationHalf} from '../components/conversation/ConversationHalf';
import {EndDialog} from '../components/conversation/EndDialog';
import {HalfProvider} from '../components/conversation/HalfContext';
import {
  isScreenOverlay,
  NO_OVERLAYS,
  SetOverlayContext,
} from '../components/conversation/overlay';
import type {Overlay} from '../components/conversation/overlay';
import {ScreenOverlay} from '../components/conversation/ScreenOverlay';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';
import {selectSession} from '../redux/selectors/conversation';
import type {Side} from '../types/conversation';
import {SIDES} from '../utils/sides';

export function ConversationScreen({navigation}: ScreenProps<'Conversation'>) {
  const hasEnded = useAppSelector(
    state => (selectSession(state)?.state ?? 'ended') === 'ended',
  );
  const [overlays, setOverlays] = useState(NO_OVERLAYS);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  const setOverlay = useCallback((side: Side, overlay: Overlay | null) => {
    setOverlays(current => ({...current, [side]: overlay}));
  }, []);

  // Android's back button closes what is open, and otherwise asks before ending.
  usePreventRemove(!hasEnded, () => {
    if (overlays.A || overlays.B) {
      setOverlays(NO_OVERLAYS);
    } else {
      setIsConfirmingEnd(true);
    }
  });

  useEffect(() => {
    if (hasEnded) {
      navigation.replace('EndSummary');
    }
  }, [hasEnded, navigation]);

  if (hasEnded) {
    return null;
  }

  return (
    // A half suspends while its locale file loads.
    <Suspense>
      <SetOverlayContext value={setOverlay}>
        <View
          aria-hidden={SIDES.some(side =>
            isScreenOverlay(side, overlays[side]),
          )}
          style={styles.halves}>
          <HalfProvider side="B">
            <ConversationHalf overlay={overlays.B} />
          </HalfProvider>
          <HalfProvider side="A">
            <ConversationBar />
            <ConversationHalf overlay={overlays.A} />
            <EndDialog
              isVisible={isConfirmingEnd}
              onCancel={() => setIsConfirmingEnd(false)}
            />
          </HalfProvider>
        </View>
        {SIDES.map(side => (
          <HalfProvider key={side} side={side}>
            <ScreenOverlay overlay={overlays[side]} />
          </HalfProvider>
        ))}
      </SetOverlayContext>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  halves: {flex: 1, zIndex: 0},
});
