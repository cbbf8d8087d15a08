import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useTheme} from '../../context/ThemeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface SwipeToDeleteProps {
  onDelete(): void;
  /** `isOpen` is true from the start of a swipe until the row has closed again. */
  children(isOpen: boolean): ReactNode;
}

/** A row that reveals a Delete button when swiped to the left. */
export function SwipeToDelete({onDelete, children}: SwipeToDeleteProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const renderDeleteButton = () => (
    <Touchable
      aria-label={t('common.delete')}
      aria-hidden={!isOpen}
      disabled={!isOpen}
      onPress={onDelete}
      style={[styles.button, isOpen && {backgroundColor: colors.error}]}>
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
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{backgroundColor: colors.card}}>
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 72, paddingHorizontal: 12},
  content: {alignItems: 'center', gap: 4},
});
