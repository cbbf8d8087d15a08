import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

interface DeleteDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  onDelete(): void;
  /** Called for either answer. */
  onClose(): void;
}

export function DeleteDialog({
  onDelete,
  onClose,
  ...dialogProps
}: DeleteDialogProps) {
  const {t} = useTranslation();

  function confirmDeletion() {
    onClose();
    onDelete();
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      confirm={{label: t('common.delete'), onPress: confirmDeletion}}
      cancel={{label: t('conversation.cancel'), onPress: onClose}}
      {...dialogProps}
    />
  );
}
