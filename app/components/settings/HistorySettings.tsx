import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSave} from '../../hooks/useSave';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/selectors/settings';
import {disableHistory, enableHistory} from '../../redux/thunks/settings';
import {Card, CardDivider} from '../Card';
import {ConfirmDialog} from '../ConfirmDialog';
import {SwitchRow} from '../SwitchRow';
import {RetentionChoice} from './RetentionChoice';

export function HistorySettings() {
  const {t} = useTranslation();
  const save = useSave();
  const {historyEnabled} = useAppSelector(selectSettings);
  const [isConfirming, setIsConfirming] = useState(false);

  function turnOffHistory(shouldDeleteHistory: boolean) {
    setIsConfirming(false);
    save(disableHistory({shouldDeleteHistory}));
  }

  return (
    <Card>
      <SwitchRow
        icon="history"
        title={t('settings.saveHistory')}
        subtitle={t('settings.saveHistoryNote')}
        isOn={historyEnabled}
        onChange={isOn =>
          isOn ? save(enableHistory()) : setIsConfirming(true)
        }
      />
      <CardDivider />
      <RetentionChoice />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="history"
        title={t('settings.historyOffQuestion')}
        message={t('settings.historyOffWarning')}
        confirm={{
          label: t('common.delete'),
          onPress: () => turnOffHistory(true),
        }}
        cancel={{
          label: t('settings.keep'),
          onPress: () => turnOffHistory(false),
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}
