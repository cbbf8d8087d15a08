import type {IconName} from '../components/Icon';
import {useAppSelector} from '../redux/hooks';
import {selectLanguageSupport} from '../redux/selectors/languages';
import type {LanguageSupport} from '../types/language';

const LIMITATION_ICONS = {
  unavailable: 'translate-off',
  mustType: 'keyboard-outline',
  experimental: 'ear-hearing',
  textOnly: 'volume-off',
} as const satisfies Record<string, IconName>;

type LimitationKind = keyof typeof LIMITATION_ICONS;

interface LanguageLimitation {
  kind: LimitationKind;
  icon: IconName;
}

function getLimitationKinds(support: LanguageSupport): LimitationKind[] {
  if (!support.canTranslate) {
    return ['unavailable'];
  }
  const kinds: LimitationKind[] = [];
  if (!support.canTranscribe) {
    kinds.push('mustType');
  } else if (support.isExperimental) {
    kinds.push('experimental');
  }
  if (!support.canSpeak) {
    kinds.push('textOnly');
  }
  return kinds;
}

/** Returns what the server cannot do, or does poorly, for the option `code`. */
export function useLanguageLimitations(code: string): LanguageLimitation[] {
  const support = useAppSelector(state => selectLanguageSupport(state, code));
  return getLimitationKinds(support).map(kind => ({
    kind,
    icon: LIMITATION_ICONS[kind],
  }));
}
