import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';

/** Fills the space of content that is loading. */
export function Spinner() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: 40},
});
