import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {getLanguage} from '../utils/languages';
import {AppText} from './AppText';

/** A reading is in Latin letters, so it runs left to right on every half. */
const LATIN_SCRIPT_LANGUAGE = getLanguage('en-US');

export function Pronunciation({text}: {text: string}) {
  const {colors} = useTheme();
  return (
    <AppText
      variant="small"
      color={colors.textSecondary}
      language={LATIN_SCRIPT_LANGUAGE}
      style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {fontStyle: 'italic'},
});
