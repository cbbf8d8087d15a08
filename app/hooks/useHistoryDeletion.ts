import {useTranslation} from 'react-i18next';
import {
  deleteAllConversations,
  deleteConversation,
} from '../redux/thunks/history';
import {useSave} from './useSave';

/** Returns functions that delete saved conversations, show the outcome and resolve with true on success. */
export function useHistoryDeletion() {
  const {t} = useTranslation();
  const save = useSave();
  const failure = t('common.deleteFailed');
  return {
    deleteOne: (sessionId: string) =>
      save(deleteConversation(sessionId), {
        success: t('history.deleted'),
        failure,
      }),
    deleteAll: () => save(deleteAllConversations(), {failure}),
  };
}
