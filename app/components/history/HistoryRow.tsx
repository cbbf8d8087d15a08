import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createTint, RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useHistoryDeletion} from '../../hooks/useHistoryDeletion';
import {useLanguagePairName} from '../../hooks/useLanguageNames';
import type {ConversationSummary} from '../../types/history';
import {getLanguage, getPrimarySubtag} from '../../utils/languages';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {LanguagePair} from '../LanguagePair';
import {Row} from '../Row';
import {Touchable} from '../Touchable';
import {SwipeToDelete} from './SwipeToDelete';

interface HistoryRowProps {
  summary: ConversationSummary;
  onOpen(sessionId: string): void;
}

export const HistoryRow = memo(({summary, onOpen}: HistoryRowProps) => {
  const {t} = useTranslation();
  const {colors, sides} = useTheme();
  const {formatTimeSpan} = useFormatters();
  const {deleteOne} = useHistoryDeletion();
  const pairName = useLanguagePairName(summary);

  const timeSpan = formatTimeSpan(summary);
  const deleteRow = () => deleteOne(summary.id);

  return (
    <SwipeToDelete onDelete={deleteRow}>
      {isSwipedOpen => (
        <Touchable
          testID="history-row"
          aria-label={`${pairName}, ${timeSpan}, ${summary.previewText}`}
          accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
          onAccessibilityAction={deleteRow}
          disabled={isSwipedOpen}
          onPress={() => onOpen(summary.id)}
          style={styles.row}>
          <Row gap={14}>
            <View
              style={[
                styles.avatar,
                {backgroundColor: createTint(sides.B.accent)},
              ]}>
              <AppText
                variant="heading"
                color={sides.B.accent}
                maxFontSizeMultiplier={1}>
                {getPrimarySubtag(summary.langB).toUpperCase()}
              </AppText>
            </View>
            <View style={styles.text}>
              <LanguagePair pair={summary} />
              <AppText
                variant="detail"
                color={colors.textSecondary}
                language={getLanguage(summary.langA)}
                numberOfLines={1}>
                {summary.previewText}
              </AppText>
              <AppText variant="small" color={colors.textSecondary}>
                {timeSpan}
              </AppText>
            </View>
            <Icon name="chevron-right" color={colors.textSecondary} />
          </Row>
        </Touchable>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {paddingLeft: 16, paddingRight: 12, paddingVertical: 13},
  avatar: {
    width: 50,
    height: 50,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1, gap: 2},
});
