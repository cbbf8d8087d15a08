import {TITLE_MAX_FONT_SCALE} from '../context/theme';
import {AppText} from './AppText';
import type {AppTextProps} from './AppText';

/** The heading of a header, sheet or dialog. */
export function Title(props: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="title"
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      {...props}
    />
  );
}
