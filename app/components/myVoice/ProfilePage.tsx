import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useSave} from '../../hooks/useSave';
import {deleteMyVoice} from '../../redux/thunks/myVoice';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {CardRow} from '../CardRow';
import {DeleteDialog} from '../DeleteDialog';
import {Footnote} from '../Footnote';
import {Header} from '../Header';
import {Headline} from '../Headline';
import {Page, PageContent} from '../Page';
import {SuccessMark} from '../SuccessMark';

export function ProfilePage({createdAt}: {createdAt: number}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const save = useSave();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Page
      header={<Header title={t('myVoice.title')} />}
      footer={
        <Button
          variant="tinted"
          color={colors.error}
          icon="trash-can-outline"
          label={t('myVoice.delete')}
          maxFontScale={1.5}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <PageContent style={styles.content}>
        <SuccessMark />
        <View style={styles.heading}>
          <Headline isCentered>{t('myVoice.profileTitle')}</Headline>
          <AppText isCentered color={colors.textSecondary}>
            {t('myVoice.createdOn', {date: formatDate(createdAt)})}
          </AppText>
        </View>
        <Card>
          <CardRow
            isParagraph
            icon="account-voice"
            title={t('myVoice.usageTitle')}
            subtitle={t('myVoice.usage')}
          />
        </Card>
        <Footnote text={t('myVoice.privacy')} />
      </PageContent>
      <DeleteDialog
        isVisible={isConfirming}
        title={t('myVoice.deleteQuestion')}
        message={t('myVoice.deleteWarning')}
        onDelete={() =>
          save(deleteMyVoice(), {
            success: t('myVoice.deleted'),
            failure: t('common.deleteFailed'),
          })
        }
        onClose={() => setIsConfirming(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: 16},
  heading: {gap: 6, marginVertical: 8},
});
