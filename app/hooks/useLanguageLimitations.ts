import type {IconName} from '../components/Icon';
import {useAppSelector} from '../redux/hooks';
import {selectLanguageSupport} from '../redux/selectors/languages';

const LIMITATION_ICONS = {
  unavailable: 'translate-off',
  mustType: 'keyboard-outline',
  experimental: 'ear-hearing',
  textOnly: 'volume-off',
} as const satisfies Record<string, IconName>;

type LimitationKind = keyof typeof LIMITATION_ICONS;

export interface LanguageLimitation {
  kind: LimitationKind;
  icon: IconName;
  severity: 'warning' | 'error';
}

/** Returns what the server cannot do, or does poorly, for the option `code`. */
export function useLanguageLimitations(code: string): LanguageLimitation[] {
  const support = useAppSelector(state => selectLanguageSupport(state, code));
  if (!support.canTranslate) {
    return [
      {
        kind: 'unavailable',
        icon: LIMITATION_ICONS.unavailable,
        severity: 'error',
      },
    ];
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
  return kinds.map(kind => ({
    kind,
    icon: LIMITATION_ICONS[kind],
    severity: 'warning',
  }));
}
