import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig} from 'react-native-toast-message';
import {MIN_TOUCH_SIZE, RADII, SHADOWS} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';

type ToastType = 'success' | 'error';

const TOAST_ICONS = {success: 'check-circle', error: 'alert-circle'} as const;

function ToastCard({type, message}: {type: ToastType; message?: string}) {
  const {colors} = useTheme();
  return (
    <Row
      role="alert"
      gap={8}
      style={[
        styles.card,
        {backgroundColor: colors.card, borderColor: colors.divider},
      ]}>
      <Icon name={TOAST_ICONS[type]} color={colors[type]} size={24} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastCard type="success" message={text1} />,
  error: ({text1, isVisible}) =>
    isVisible && <ToastCard type="error" message={text1} />,
};

/** Shows a confirmation to the owner. A toast is never rotated, so Conversation uses banners. */
export function showToast(type: ToastType, message: string): void {
  Toast.show({type, text1: message});
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 4} />;
}

const styles = StyleSheet.create({
  card: {
    // The toast covers a header's title and leaves its buttons free.
    marginHorizontal: MIN_TOUCH_SIZE + 16,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  message: {flexShrink: 1},
});
