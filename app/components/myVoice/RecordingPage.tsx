import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/selectors/status';
import {selectCaptureStatus} from '../../redux/selectors/voice';
import {
  cancelMyVoiceRecording,
  recordMyVoice,
} from '../../redux/thunks/myVoice';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Footnote} from '../Footnote';
import {Header} from '../Header';
import {Page, PageContent} from '../Page';
import {SwitchRow} from '../SwitchRow';
import {RecordingBanner} from './RecordingBanner';
import type {RecordingFailure} from './RecordingBanner';
import {SampleRing} from './SampleRing';

/** Asks for consent and records the sample. Leaving the page cancels the recording. */
export function RecordingPage() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const captureStatus = useAppSelector(selectCaptureStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [ringOffset, setRingOffset] = useState(0);
  const [hasConsent, setHasConsent] = useState(false);
  const [failure, setFailure] = useState<RecordingFailure | null>(null);

  useEffect(
    () => () => {
      dispatch(cancelMyVoiceRecording());
    },
    [dispatch],
  );

  async function recordSample() {
    setFailure(null);
    // On a small phone the passage is partly below the fold.
    scrollRef.current?.scrollTo({y: ringOffset, animated: !isMotionReduced});
    const result = await dispatch(recordMyVoice());
    if (
      result !== 'saved' &&
      result !== 'cancelled' &&
      result !== 'microphoneDenied'
    ) {
      setFailure(result);
    }
  }

  function changeConsent(isGiven: boolean) {
    setHasConsent(isGiven);
    if (!isGiven) {
      dispatch(cancelMyVoiceRecording());
    }
  }

  function renderFooter() {
    switch (captureStatus) {
      case 'idle':
        return (
          <>
            <RecordingBanner failure={failure} />
            <Button
              icon="microphone"
              label={t('myVoice.record')}
              isDisabled={!hasConsent || !isOnline}
              onPress={recordSample}
            />
          </>
        );
      case 'uploading':
        return (
          <Button
            isLoading
            variant="neutral"
            label={t('myVoice.uploading')}
            onPress={recordSample}
          />
        );
      default:
        return (
          <Button
            variant="neutral"
            label={t('myVoice.cancel')}
            onPress={() => dispatch(cancelMyVoiceRecording())}
          />
        );
    }
  }

  return (
    <Page
      header={<Header title={t('myVoice.title')} />}
      footer={renderFooter()}>
      <PageContent ref={scrollRef} style={styles.content}>
        <Card>
          <SwitchRow
            icon="shield-check-outline"
            title={t('myVoice.consent')}
            subtitle={t('myVoice.consentNote')}
            isOn={hasConsent}
            onChange={changeConsent}
          />
        </Card>
        <View
          style={styles.ring}
          onLayout={event => setRingOffset(event.nativeEvent.layout.y)}>
          <SampleRing captureStatus={captureStatus} />
        </View>
        <Card style={styles.passage}>
          <AppText variant="chip" color={colors.primary}>
            {t('myVoice.passageTitle')}
          </AppText>
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.5}
            style={styles.passageText}>
            {t('myVoice.passage')}
          </AppText>
        </Card>
        <Footnote
          text={t(
            captureStatus === 'recording'
              ? 'myVoice.passageNote'
              : 'myVoice.privacy',
          )}
        />
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 8},
  ring: {paddingVertical: 8},
  passage: {gap: 8, padding: 20},
  passageText: {fontSize: 19, lineHeight: 28, fontWeight: '500'},
});
