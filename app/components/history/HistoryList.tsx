import {startOfDay} from 'date-fns/startOfDay';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {PAGE_PADDING} from '../../context/theme';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/selectors/settings';
import type {ConversationSummary} from '../../types/history';
import {groupBy} from '../../utils/groupBy';
import {Banner} from '../Banner';
import {BottomInset} from '../BottomInset';
import {CardSegment} from '../Card';
import {Footnote} from '../Footnote';
import {SectionTitle} from '../SectionTitle';
import {HistoryRow} from './HistoryRow';

interface HistoryListProps {
  summaries: ConversationSummary[];
  onOpen(sessionId: string): void;
}

export function HistoryList({summaries, onOpen}: HistoryListProps) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const {historyEnabled, retentionDays} = useAppSelector(selectSettings);
  const sections = useMemo(
    () =>
      groupBy(summaries, ({startedAt}) => startOfDay(startedAt).getTime()).map(
        ([dayStart, data]) => ({
          key: String(dayStart),
          dayStart,
          data,
        }),
      ),
    [summaries],
  );

  return (
    <SectionList
      sections={sections}
      initialNumToRender={12}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        historyEnabled ? null : (
          <Banner
            severity="neutral"
            icon="history"
            message={t('history.offNotice')}
            style={styles.note}
          />
        )
      }
      renderSectionHeader={({section}) => (
        <SectionTitle style={styles.day}>
          {formatDay(section.dayStart)}
        </SectionTitle>
      )}
      renderItem={({item, index, section}) => (
        <CardSegment index={index} segmentCount={section.data.length}>
          <HistoryRow summary={item} onOpen={onOpen} />
        </CardSegment>
      )}
      ListFooterComponent={
        <>
          <Footnote
            icon="cellphone-lock"
            text={t('common.keptFor', {count: retentionDays})}
            style={styles.note}
          />
          <BottomInset />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING},
  day: {marginTop: 20, marginBottom: 10},
  note: {marginTop: 20},
});
