import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useLanguageLimitations} from '../../hooks/useLanguageLimitations';
import {useLanguageNames} from '../../hooks/useLanguageNames';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/selectors/settings';
import type {Side} from '../../types/conversation';
import {getOtherSide, getSideLanguageCode} from '../../utils/sides';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Icon} from '../Icon';
import {NativeLanguageName} from '../NativeLanguageName';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

interface LanguageRowProps {
  code: string;
  /** The side whose language is being chosen. */
  side: Side;
  /** True below the heading of a language with several regions. */
  isNested: boolean;
  onSelect(code: string): void;
}

export function LanguageRow({
  code,
  side,
  isNested,
  onSelect,
}: LanguageRowProps) {
  const {t} = useTranslation();
  const {colors, sides, isDark} = useTheme();
  const settings = useAppSelector(selectSettings);
  const {optionName} = useLanguageNames(code);
  const limitations = useLanguageLimitations(code);

  const otherSide = getOtherSide(side);
  const isSelected = code === getSideLanguageCode(settings, side);
  const isDisabled = code === getSideLanguageCode(settings, otherSide);
  const {accent, half, tile} = sides[side];
  const titleColor = isSelected ? accent : colors.text;
  const badges = isDisabled
    ? [
        {
          label: t(`picker.usedBy${otherSide}`),
          icon: 'lock-outline' as const,
          color: colors.textSecondary,
        },
      ]
    : limitations.map(({kind, icon}) => ({
        label: t(`language.badge.${kind}`),
        icon,
        color: kind === 'unavailable' ? colors.textSecondary : colors.warning,
      }));

  return (
    <Touchable
      role="radio"
      aria-label={[optionName, ...badges.map(badge => badge.label)].join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(code)}
      style={[
        styles.row,
        isNested && styles.nested,
        isSelected && {backgroundColor: isDark ? half : tile},
      ]}>
      <Row gap={8}>
        <Row style={styles.content}>
          <View style={styles.names}>
            <AppText
              variant="heading"
              color={isDisabled ? colors.textSecondary : titleColor}
              style={styles.title}>
              {optionName}
            </AppText>
            {!isNested && <NativeLanguageName code={code} />}
          </View>
          {badges.length > 0 && (
            <Row gap={6} style={styles.badges}>
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Row>
        {isSelected && <Icon name="check-circle" color={accent} size={24} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 62, paddingHorizontal: 16, paddingVertical: 10},
  nested: {minHeight: 52, paddingLeft: 32},
  content: {flex: 1, flexWrap: 'wrap', gap: 6},
  badges: {flexWrap: 'wrap', flexShrink: 1},
  names: {flexGrow: 1, flexShrink: 1},
  title: {fontWeight: '600'},
});
