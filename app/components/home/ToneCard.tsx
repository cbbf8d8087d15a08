import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useSave} from '../../hooks/useSave';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/selectors/settings';
import {setTone} from '../../redux/thunks/settings';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {ChoicePills} from '../ChoicePills';

const TONES = ['auto', 'formal', 'informal'] as const;

export function ToneCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const save = useSave();
  const {tone} = useAppSelector(selectSettings);

  return (
    <Card style={styles.card}>
      <AppText variant="chip" color={colors.textSecondary} style={styles.title}>
        {t('home.tone.title')}
      </AppText>
      <ChoicePills
        label={t('home.tone.title')}
        choices={TONES.map(value => ({value, label: t(`home.tone.${value}`)}))}
        selectedValue={tone}
        onSelect={value => save(setTone(value))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, padding: 12},
  title: {marginLeft: 8},
});
