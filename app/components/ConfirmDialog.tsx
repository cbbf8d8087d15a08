import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Title} from './Title';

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
  const {t} = useTranslation();
  const accent = isDestructive ? colors.error : colors.primary;
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('conversation.close')}
        contentContainerStyle={[styles.dialog, {backgroundColor: colors.card}]}>
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <IconTile isRound icon={icon} color={accent} size={64} />
            <Title isCentered>{title}</Title>
            {message && (
              <AppText isCentered color={colors.textSecondary}>
                {message}
              </AppText>
            )}
          </ScrollView>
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
        </View>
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
  body: {flexShrink: 1, gap: 20, padding: 24},
  content: {alignItems: 'center', gap: 12},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
  },
  action: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
