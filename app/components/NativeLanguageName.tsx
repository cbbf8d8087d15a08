import {useTheme} from '../context/ThemeContext';
import {useLanguageNames} from '../hooks/useLanguageNames';
import {AppText} from './AppText';

/** The name of the language `code` in that language, unless the owner's name for it is the same. */
export function NativeLanguageName({code}: {code: string}) {
  const {colors} = useTheme();
  const {language, nativeTitle} = useLanguageNames(code);
  return (
    nativeTitle && (
      <AppText
        variant="detail"
        color={colors.textSecondary}
        language={language}>
        {nativeTitle}
      </AppText>
    )
  );
}
