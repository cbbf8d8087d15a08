import type {TFunction} from 'i18next';
import {createContext, useContext, useMemo} from 'react';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ReaderContext} from '../../context/ReaderContext';
import type {SideColors} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectSession} from '../../redux/selectors/conversation';
import type {Side} from '../../types/conversation';
import type {LanguageOption} from '../../types/language';
import {getLanguage, getPrimarySubtag} from '../../utils/languages';
import {getOtherSide, getSideLanguageCode} from '../../utils/sides';
import {SetOverlayContext} from './overlay';
import type {Overlay} from './overlay';

interface Half {
  side: Side;
  language: LanguageOption;
  otherLanguage: LanguageOption;
  sideColors: SideColors;
  /** Translates into this half's language, whatever the phone's language is. */
  t: TFunction<'translation', 'conversation'>;
  setOverlay(overlay: Overlay | null): void;
}

const HalfContext = createContext<Half | null>(null);

function useSideLanguage(side: Side): LanguageOption {
  return useAppSelector(state => {
    const session = selectSession(state);
    if (!session) {
      throw new Error('HalfProvider requires a session.');
    }
    return getLanguage(getSideLanguageCode(session, side));
  });
}

/** Gives its children the language, direction and colours of the person on `side`. */
export function HalfProvider({
  side,
  children,
}: PropsWithChildren<{side: Side}>) {
  const language = useSideLanguage(side);
  const otherLanguage = useSideLanguage(getOtherSide(side));
  const sideColors = useTheme().sides[side];
  const setSideOverlay = useContext(SetOverlayContext);
  const {t} = useTranslation('translation', {
    lng: getPrimarySubtag(language.code),
    keyPrefix: 'conversation',
  });

  const half = useMemo<Half>(
    () => ({
      side,
      language,
      otherLanguage,
      sideColors,
      t,
      setOverlay: overlay => setSideOverlay(side, overlay),
    }),
    [side, language, otherLanguage, sideColors, t, setSideOverlay],
  );

  return (
    <HalfContext value={half}>
      <ReaderContext value={language}>{children}</ReaderContext>
    </HalfContext>
  );
}

export function useHalf(): Half {
  const half = useContext(HalfContext);
  if (!half) {
    throw new Error('useHalf must be called inside HalfProvider.');
  }
  return half;
}
