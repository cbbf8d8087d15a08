import {createTint} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectSpeakState} from '../../redux/selectors/conversation';
import {useHalf} from './HalfContext';

interface ControlColors {
  accent: string;
  onAccent: string;
  text: string;
  textSecondary: string;
  surface: string;
}

/** Returns the colours of a half's controls, which turn white while the half records. */
export function useControlColors(): ControlColors {
  const {colors} = useTheme();
  const {side, sideColors} = useHalf();
  const isRecording = useAppSelector(
    state => selectSpeakState(state, side) === 'recording',
  );

  if (isRecording) {
    return {
      accent: colors.onFill,
      onAccent: sideColors.fill,
      text: colors.onFill,
      textSecondary: colors.onFill,
      surface: createTint(colors.shade, 0.18),
    };
  }
  return {
    accent: sideColors.accent,
    onAccent: colors.onAccent,
    text: colors.text,
    textSecondary: colors.textSecondary,
    surface: colors.control,
  };
}
