import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface DialogAction {
  label: string;
  onPress(): void;
}

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message?: string;
  confirm: DialogAction;
  cancel: DialogAction;
  /** Called for a press outside the dialog or Android's back button. The default is `cancel`. */
  onDismiss?(): void;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirm,
  cancel,
  onDismiss = cancel.onPress,
  isDestructive = false,
}: ConfirmDialogProps) {
  const {colors} = useTheme();
  const accent = isDestructive ? colors.error : colors.primary;
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={cancel.label}
        contentContainerStyle={[styles.dialog, {backgroundColor: colors.card}]}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          contentContainerStyle={styles.content}>
          <IconTile isRound icon={icon} color={accent} size={64} />
          <AppText isCentered role="heading" variant="title">
            {title}
          </AppText>
          {message && (
            <AppText isCentered color={colors.textSecondary}>
              {message}
            </AppText>
          )}
          <View style={styles.actions}>
            <Button
              size="form"
              variant="neutral"
              style={styles.action}
              {...cancel}
            />
            <Button
              size="form"
              color={accent}
              style={styles.action}
              {...confirm}
            />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADII.dialog,
  },
  content: {alignItems: 'center', gap: 12, padding: 24},
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    marginTop: 8,
  },
  action: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
