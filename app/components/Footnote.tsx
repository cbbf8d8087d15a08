import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';

interface FootnoteProps {
  text: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Footnote({text, icon, style}: FootnoteProps) {
  const {colors} = useTheme();
  return (
    <Row gap={6} style={[styles.note, style]}>
      {icon && <Icon name={icon} color={colors.textSecondary} size={16} />}
      <AppText
        isCentered
        variant="caption"
        color={colors.textSecondary}
        style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {justifyContent: 'center'},
  text: {flexShrink: 1},
});
