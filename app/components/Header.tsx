import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createTint, MIN_TOUCH_SIZE} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Title} from './Title';

type HeaderProps = PropsWithChildren<{
  title: string | ReactElement;
  action?: ReactElement | false;
  /** The colour of the back button. */
  color?: string;
}>;

/** A back button, a centred title and an optional action. Children go below them. */
export function Header({title, action, color, children}: HeaderProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [actionWidth, setActionWidth] = useState(MIN_TOUCH_SIZE);
  const accent = color ?? colors.primary;

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          backgroundColor: colors.base,
          borderColor: colors.divider,
        },
      ]}>
      <Row gap={8} style={styles.bar}>
        <View style={[styles.back, {width: actionWidth}]}>
          <IconButton
            icon="chevron-left"
            iconSize={26}
            label={t('common.back')}
            color={accent}
            backgroundColor={createTint(accent, isDark ? 0.13 : 0.08)}
            onPress={navigation.goBack}
          />
        </View>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Title isCentered>{title}</Title>
          ) : (
            title
          )}
        </View>
        <View
          style={styles.action}
          onLayout={event => setActionWidth(event.nativeEvent.layout.width)}>
          {action}
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {borderBottomWidth: 1},
  bar: {paddingHorizontal: 12, paddingVertical: 6},
  // As wide as the action, to centre the title, but shrinks before the title does.
  back: {minWidth: MIN_TOUCH_SIZE, flexShrink: 1000},
  title: {flexGrow: 1, flexShrink: 1},
  action: {minWidth: MIN_TOUCH_SIZE},
});
