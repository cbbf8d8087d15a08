import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {RADII, TYPOGRAPHY} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectRestoreCode} from '../../redux/selectors/entitlement';
import {restorePurchases, restoreWithCode} from '../../redux/thunks/purchases';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ConfirmDialog} from '../ConfirmDialog';
import {showToast} from '../ToastHost';

const FAILURE_KEYS = {
  noPurchase: 'restore.noPurchase',
  invalidCode: 'restore.invalidCode',
  network: 'common.networkError',
  server: 'common.serverError',
  saveFailed: 'common.saveFailed',
} as const;

type RestoreFailure = keyof typeof FAILURE_KEYS;

interface RestoreFormProps {
  code: string;
  onCodeChange(code: string): void;
  onRestored(): void;
}

/** Restores the purchases of `code`, or of this installation if `code` is blank. */
export function RestoreForm({
  code,
  onCodeChange,
  onRestored,
}: RestoreFormProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const currentCode = useAppSelector(selectRestoreCode);
  const [status, setStatus] = useState<'idle' | 'restoring' | 'confirmReplace'>(
    'idle',
  );
  const [failure, setFailure] = useState<RestoreFailure | null>(null);

  async function submitCode(shouldReplace: boolean) {
    Keyboard.dismiss();
    setStatus('restoring');
    setFailure(null);
    const result = await (code.trim() === ''
      ? dispatch(restorePurchases())
      : dispatch(restoreWithCode({code, shouldReplace})));

    setStatus(result === 'confirmReplace' ? result : 'idle');
    if (result === 'restored') {
      showToast('success', t('restore.restored'));
      onCodeChange('');
      onRestored();
    } else if (result !== 'confirmReplace') {
      setFailure(result);
    }
  }

  function changeCode(newCode: string) {
    setFailure(null);
    onCodeChange(newCode);
  }

  return (
    <View style={styles.form}>
      <AppText variant="detail" color={colors.textSecondary}>
        {t('restore.explanation')}
      </AppText>
      <AppText variant="chip" style={styles.spaced}>
        {t('restore.codeLabel')}
      </AppText>
      <BottomSheetTextInput
        aria-label={t('restore.codeLabel')}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.input,
            borderColor:
              failure === 'invalidCode' ? colors.error : colors.outline,
          },
        ]}
      />
      {failure && (
        <AppText role="alert" variant="detail" color={colors.error}>
          {t(FAILURE_KEYS[failure])}
        </AppText>
      )}
      <Button
        size="form"
        label={t('restore.action')}
        isLoading={status === 'restoring'}
        onPress={() => submitCode(false)}
        style={styles.spaced}
      />
      <ConfirmDialog
        isDestructive
        isVisible={status === 'confirmReplace'}
        icon="restore"
        title={t('restore.replaceQuestion')}
        message={t('restore.replaceWarning', {code: currentCode})}
        confirm={{label: t('restore.replace'), onPress: () => submitCode(true)}}
        cancel={{
          label: t('conversation.cancel'),
          onPress: () => setStatus('idle'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: 8},
  spaced: {marginTop: 8},
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    fontSize: TYPOGRAPHY.label.fontSize,
  },
});
