import {TITLE_MAX_FONT_SCALE} from '../context/theme';
import {AppText} from './AppText';
import type {AppTextProps} from './AppText';

export function Headline(props: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="headline"
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      {...props}
    />
  );
}
