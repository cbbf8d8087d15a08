import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguageSupport} from '../../redux/selectors/languages';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import type {IconName} from '../Icon';
import {Row} from '../Row';
import {useHalf} from './HalfContext';

function Note({icon, message}: {icon: IconName; message: string}) {
  const {colors} = useTheme();
  return (
    <Row gap={8} style={styles.note}>
      <Icon name={icon} color={colors.warning} size={18} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

/** Says what the server cannot do in this half's language, above the first turn. */
export function LanguageNotes() {
  const {language, t} = useHalf();
  const support = useAppSelector(state =>
    selectLanguageSupport(state, language.code),
  );
  if (!support.canTranslate) {
    return null;
  }
  return (
    <View>
      {!support.canTranscribe && (
        <Note icon="keyboard-outline" message={t('banner.mustType')} />
      )}
      {support.canTranscribe && support.isExperimental && (
        <Note icon="ear-hearing" message={t('banner.experimental')} />
      )}
      {!support.canSpeak && (
        <Note icon="volume-off" message={t('banner.noVoice')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {justifyContent: 'center', paddingTop: 6, paddingHorizontal: 4},
  message: {flexShrink: 1},
});
