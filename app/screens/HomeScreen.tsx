import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {displayName} from '../../app.json';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Headline} from '../components/Headline';
import {BalanceCard} from '../components/home/BalanceCard';
import {HomeLinks} from '../components/home/HomeLinks';
import {LanguageCard} from '../components/home/LanguageCard';
import {ToneCard} from '../components/home/ToneCard';
import {Logo} from '../components/Logo';
import {MicrophoneBanner} from '../components/MicrophoneBanner';
import {OfflineBanner} from '../components/OfflineBanner';
import {Page, PageContent} from '../components/Page';
import {Row} from '../components/Row';
import {TITLE_MAX_FONT_SCALE} from '../context/theme';
import type {ScreenProps} from '../navigation/types';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectSupportsFormality} from '../redux/selectors/languages';
import {
  selectIsOnline,
  selectMicrophonePermission,
} from '../redux/selectors/status';
import {startConversation} from '../redux/thunks/session';

export function HomeScreen({navigation}: ScreenProps<'Home'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const supportsFormality = useAppSelector(selectSupportsFormality);
  const hasMicrophone =
    useAppSelector(selectMicrophonePermission) === 'granted';

  function openConversation() {
    const result = dispatch(startConversation());
    navigation.navigate(result === 'started' ? 'Conversation' : 'Plans');
  }

  return (
    <Page
      footer={
        <Button
          label={t('home.start')}
          icon={hasMicrophone ? 'microphone' : 'keyboard-outline'}
          onPress={openConversation}
        />
      }>
      <PageContent style={styles.content}>
        <Row gap={10}>
          <Logo size={40} />
          <AppText variant="title" maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
            {displayName}
          </AppText>
        </Row>
        {!hasMicrophone && (
          <MicrophoneBanner
            message={t('conversation.banner.microphoneDenied')}
          />
        )}
        {!isOnline && <OfflineBanner />}
        {hasMicrophone && isOnline && (
          <Headline style={styles.title}>{t('home.title')}</Headline>
        )}
        <LanguageCard
          onChoose={side => navigation.navigate('LanguagePicker', {side})}
        />
        <BalanceCard />
        <HomeLinks onOpen={route => navigation.navigate(route)} />
        {supportsFormality && <ToneCard />}
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 12, paddingBottom: 12},
  title: {marginTop: 6, marginBottom: 2},
});
