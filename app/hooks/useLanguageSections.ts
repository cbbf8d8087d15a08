import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../redux/hooks';
import {selectSettings} from '../redux/selectors/settings';
import {getLanguage} from '../utils/languages';
import {
  groupByInitial,
  groupByLanguage,
  searchLanguages,
  sortLanguages,
} from '../utils/languageSearch';
import type {LanguageGroup} from '../utils/languageSearch';

interface PickerSection {
  key: string;
  title: string | null;
  data: LanguageGroup[];
}

/** Returns the matches for `query`; without one, the recent languages and then all of them. */
export function useLanguageSections(query: string): PickerSection[] {
  const {t, i18n} = useTranslation();
  const locale = i18n.language;
  // Read once, so that a choice does not reorder the list while the screen closes.
  const [recentCodes] = useState(
    useAppSelector(selectSettings).recentLanguages,
  );
  const languages = useMemo(() => sortLanguages(locale), [locale]);

  return useMemo(() => {
    if (query.trim() !== '') {
      const matches = groupByLanguage(
        searchLanguages(languages, query, locale),
        locale,
      );
      return matches.length > 0
        ? [{key: 'matches', title: null, data: matches}]
        : [];
    }

    const recentSection = {
      key: 'recent',
      title: t('picker.recent'),
      data: recentCodes.flatMap(code =>
        groupByLanguage([getLanguage(code)], locale),
      ),
    };
    const sections = groupByInitial(groupByLanguage(languages, locale)).map(
      ({initial, groups}) => ({
        key: initial ?? 'all',
        title: initial ?? t('picker.all'),
        data: groups,
      }),
    );
    return recentCodes.length > 0 ? [recentSection, ...sections] : sections;
  }, [languages, locale, query, recentCodes, t]);
}
