import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  PAGE_PADDING,
  RADII,
  TYPOGRAPHY,
} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({query, onChange}: SearchFieldProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Row
      gap={10}
      style={[
        styles.field,
        {backgroundColor: colors.input, borderColor: colors.outline},
      ]}>
      <Icon name="magnify" color={colors.textSecondary} size={22} />
      <TextInput
        role="searchbox"
        aria-label={t('picker.search')}
        placeholder={t('picker.search')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, {color: colors.text}]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('picker.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: PAGE_PADDING,
    marginTop: 2,
    marginBottom: 14,
    paddingLeft: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
