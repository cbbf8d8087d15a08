import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useSave} from '../../hooks/useSave';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/selectors/settings';
import {setInputMode} from '../../redux/thunks/settings';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {ChoicePills} from '../ChoicePills';

export function InputModeSettings() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const save = useSave();
  const {defaultInputMode} = useAppSelector(selectSettings);

  return (
    <Card style={styles.card}>
      <ChoicePills
        label={t('settings.inputMode')}
        choices={[
          {value: 'tap', label: t('inputMode.tap'), icon: 'gesture-tap'},
          {value: 'hold', label: t('inputMode.hold'), icon: 'gesture-tap-hold'},
        ]}
        selectedValue={defaultInputMode}
        onSelect={mode => save(setInputMode(mode))}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`inputMode.${defaultInputMode}Note`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, padding: 16},
});
