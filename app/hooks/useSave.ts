import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/ToastHost';
import {useAppDispatch} from '../redux/hooks';
import type {AppThunk} from '../redux/store';
import type {SaveResult} from '../types/settings';

interface SaveMessages {
  success?: string;
  failure?: string;
}

/** Returns a function that dispatches a thunk which writes to storage and shows its outcome. */
export function useSave() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return useCallback(
    async (
      thunk: AppThunk<Promise<SaveResult>>,
      {success, failure = t('common.saveFailed')}: SaveMessages = {},
    ) => {
      const isSaved = (await dispatch(thunk)) === 'saved';
      if (!isSaved) {
        showToast('error', failure);
      } else if (success) {
        showToast('success', success);
      }
      return isSaved;
    },
    [dispatch, t],
  );
}
