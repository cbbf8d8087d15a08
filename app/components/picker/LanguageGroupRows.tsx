import {Fragment, memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Side} from '../../types/conversation';
import type {LanguageGroup} from '../../utils/languageSearch';
import {AppText} from '../AppText';
import {CardDivider} from '../Card';
import {NativeLanguageName} from '../NativeLanguageName';
import {Row} from '../Row';
import {LanguageRow} from './LanguageRow';

function GroupHeading({group}: {group: LanguageGroup}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Row style={styles.heading}>
      <View>
        <AppText variant="heading" style={styles.title}>
          {group.languageName}
        </AppText>
        <NativeLanguageName code={group.options[0].code} />
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('picker.regionCount', {total: group.options.length})}
      </AppText>
    </Row>
  );
}

interface LanguageGroupRowsProps {
  group: LanguageGroup;
  side: Side;
  onSelect(code: string): void;
}

/** One row for a language with a single region; otherwise a heading and a row per region. */
export const LanguageGroupRows = memo(
  ({group, side, onSelect}: LanguageGroupRowsProps) => {
    const hasRegions = group.options.length > 1;
    return (
      <>
        {hasRegions && <GroupHeading group={group} />}
        {group.options.map(({code}) => (
          <Fragment key={code}>
            {hasRegions && (
              <View style={styles.divider}>
                <CardDivider />
              </View>
            )}
            <LanguageRow
              code={code}
              side={side}
              isNested={hasRegions}
              onSelect={onSelect}
            />
          </Fragment>
        ))}
      </>
    );
  },
);

const styles = StyleSheet.create({
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  title: {fontWeight: '600'},
  divider: {marginLeft: 16},
});
