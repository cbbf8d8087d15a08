import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Touchable} from './Touchable';

export interface CardRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** The colour of the icon. */
  color?: string;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  /** True for a subtitle of several lines: the icon then stays beside the title. */
  isParagraph?: boolean;
}

/** The title shares its line with an icon and a control, so a long word needs this limit. */
const ROW_TITLE_MAX_FONT_SCALE = 1.7;

export function CardRow({
  icon,
  title,
  subtitle,
  color,
  onPress,
  isParagraph = false,
}: CardRowProps) {
  const {colors} = useTheme();
  const content = (
    <Row gap={14} style={[styles.row, isParagraph && styles.paragraph]}>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <AppText
          variant={isParagraph ? 'heading' : 'label'}
          maxFontSizeMultiplier={ROW_TITLE_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant={isParagraph ? 'detail' : 'caption'}
            color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={colors.textSecondary} />}
    </Row>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 14},
  paragraph: {alignItems: 'flex-start', paddingVertical: 16},
  text: {flex: 1, gap: 2},
});
