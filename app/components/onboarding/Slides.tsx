import {useState} from 'react';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {TABLE_ILLUSTRATION} from '../../assets/tableIllustration';
import {useTheme} from '../../context/ThemeContext';
import {AppText} from '../AppText';
import {Card, CardDivider} from '../Card';
import {CardRow} from '../CardRow';
import {DisclaimerCard} from '../DisclaimerCard';
import {Footnote} from '../Footnote';
import {Headline} from '../Headline';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';

const MIN_ICON_SIZE = 72;
const MAX_ICON_SIZE = 160;

export function PlacementSlide() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.illustration')}
        style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <SvgXml xml={TABLE_ILLUSTRATION} width="100%" height="100%" />
        </View>
      </View>
      <Headline isCentered style={styles.title}>
        {t('onboarding.placementTitle')}
      </Headline>
      <AppText isCentered color={colors.textSecondary} style={styles.body}>
        {t('onboarding.placement')}
      </AppText>
    </>
  );
}

type IconSlideProps = PropsWithChildren<{
  icon: IconName;
  color?: string;
  title: string;
  note: string;
}>;

/** The icon takes the height that the text leaves, so the text fits a small phone. */
function IconSlide({icon, color, title, note, children}: IconSlideProps) {
  const [iconSize, setIconSize] = useState(MAX_ICON_SIZE);
  return (
    <>
      <View
        style={styles.iconSpace}
        onLayout={event => setIconSize(event.nativeEvent.layout.height)}>
        <View style={styles.icon}>
          <IconTile isRound icon={icon} color={color} size={iconSize} />
        </View>
      </View>
      <Headline isCentered style={styles.title}>
        {title}
      </Headline>
      {children}
      <Footnote text={note} />
    </>
  );
}

export function SpeakingSlide() {
  const {t} = useTranslation();
  const {sides} = useTheme();
  const color = sides.B.accent;
  return (
    <IconSlide
      icon="microphone-outline"
      color={color}
      title={t('onboarding.speakTitle')}
      note={t('onboarding.speakNote')}>
      <Card>
        <CardRow
          isParagraph
          icon="gesture-tap"
          color={color}
          title={t('inputMode.tap')}
          subtitle={t('inputMode.tapNote')}
        />
        <CardDivider />
        <CardRow
          isParagraph
          icon="radio-handheld"
          color={color}
          title={t('inputMode.hold')}
          subtitle={t('inputMode.holdNote')}
        />
      </Card>
    </IconSlide>
  );
}

export function DisclaimerSlide() {
  const {t} = useTranslation();
  return (
    <IconSlide
      icon="message-alert-outline"
      title={t('disclaimer.title')}
      note={t('onboarding.microphoneNote')}>
      <DisclaimerCard />
    </IconSlide>
  );
}

const styles = StyleSheet.create({
  illustration: {flexGrow: 1, minHeight: 180, maxHeight: 400, marginBottom: 16},
  iconSpace: {
    flexGrow: 1,
    minHeight: MIN_ICON_SIZE,
    maxHeight: MAX_ICON_SIZE,
    marginBottom: 8,
  },
  icon: {position: 'absolute', alignSelf: 'center'},
  title: {alignSelf: 'center', maxWidth: 280},
  body: {paddingHorizontal: 20},
});
