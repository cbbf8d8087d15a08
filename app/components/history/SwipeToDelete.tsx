import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useTheme} from '../../context/ThemeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

type SwipeToDeleteProps = PropsWithChildren<{
  onDelete(): void;
  /** Reports true from the start of a swipe until the row has closed again. */
  onOpenChange(isOpen: boolean): void;
}>;

/** A row that reveals a Delete button when swiped to the left. */
export function SwipeToDelete({
  onDelete,
  onOpenChange,
  children,
}: SwipeToDeleteProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  const renderDeleteButton = () => (
    <Touchable
      aria-label={t('common.delete')}
      onPress={onDelete}
      style={[styles.button, {backgroundColor: colors.error}]}>
      <View style={styles.content}>
        <Icon name="trash-can-outline" color={colors.onAccent} size={24} />
        <AppText
          variant="chip"
          color={colors.onAccent}
          maxFontSizeMultiplier={1.5}>
          {t('common.delete')}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={{backgroundColor: colors.card}}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 72, paddingHorizontal: 12},
  content: {alignItems: 'center', gap: 4},
});
