import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {BottomInset} from '../components/BottomInset';
import {CardSegment} from '../components/Card';
import {EmptyState} from '../components/EmptyState';
import {Header} from '../components/Header';
import {Page} from '../components/Page';
import {LanguageGroupRows} from '../components/picker/LanguageGroupRows';
import {SearchField} from '../components/picker/SearchField';
import {SectionTitle} from '../components/SectionTitle';
import {PAGE_PADDING} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {useLanguageSections} from '../hooks/useLanguageSections';
import {useSave} from '../hooks/useSave';
import type {ScreenProps} from '../navigation/types';
import {useAppDispatch} from '../redux/hooks';
import {refreshLanguageSupport} from '../redux/thunks/languages';
import {chooseLanguage} from '../redux/thunks/settings';

export function LanguagePickerScreen({
  navigation,
  route,
}: ScreenProps<'LanguagePicker'>) {
  const {side} = route.params;
  const {t} = useTranslation();
  const {colors, sides} = useTheme();
  const dispatch = useAppDispatch();
  const save = useSave();
  const [query, setQuery] = useState('');
  const sections = useLanguageSections(query);
  const {accent} = sides[side];

  useEffect(() => {
    dispatch(refreshLanguageSupport());
  }, [dispatch]);

  const selectLanguage = useCallback(
    (code: string) => {
      save(chooseLanguage({side, code}));
      navigation.popTo('Home');
    },
    [navigation, save, side],
  );

  return (
    <Page
      shouldAvoidKeyboard
      header={
        <Header title={t(`language.side${side}`)} color={accent}>
          <SearchField query={query} onChange={setQuery} />
        </Header>
      }>
      {sections.length === 0 ? (
        <EmptyState
          icon="magnify"
          color={accent}
          title={t('picker.noResultsTitle')}
          message={t('picker.noResults')}
        />
      ) : (
        <SectionList
          // A new query starts at the top of its results.
          key={query}
          sections={sections}
          keyExtractor={group => group.options[0].code}
          initialNumToRender={24}
          keyboardShouldPersistTaps="handled"
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.list}
          ListFooterComponent={BottomInset}
          renderSectionHeader={({section}) =>
            section.title ? (
              <SectionTitle
                variant="chip"
                color={colors.textSecondary}
                style={styles.sectionTitle}>
                {section.title}
              </SectionTitle>
            ) : (
              <View style={styles.untitledSection} />
            )
          }
          renderItem={({item, index, section}) => (
            <CardSegment index={index} segmentCount={section.data.length}>
              <LanguageGroupRows
                group={item}
                side={side}
                onSelect={selectLanguage}
              />
            </CardSegment>
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING},
  sectionTitle: {marginTop: 16, marginBottom: 8, marginLeft: 4},
  untitledSection: {height: PAGE_PADDING},
});
