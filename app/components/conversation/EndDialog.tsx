import {useAppDispatch} from '../../redux/hooks';
import {endConversation} from '../../redux/thunks/session';
import {ConfirmDialog} from '../ConfirmDialog';
import {useHalf} from './HalfContext';

interface EndDialogProps {
  isVisible: boolean;
  onCancel(): void;
}

export function EndDialog({isVisible, onCancel}: EndDialogProps) {
  const dispatch = useAppDispatch();
  const {t} = useHalf();
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      icon="close"
      title={t('bar.endQuestion')}
      cancel={{label: t('cancel'), onPress: onCancel}}
      confirm={{
        label: t('bar.end'),
        onPress: () => dispatch(endConversation()),
      }}
    />
  );
}
