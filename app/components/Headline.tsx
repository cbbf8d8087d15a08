import {AppText} from './AppText';
import type {AppTextProps} from './AppText';

/** At this scale a long word of the headline still fits the width of a small phone. */
export const HEADLINE_MAX_FONT_SCALE = 1.3;

export function Headline(props: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="headline"
      maxFontSizeMultiplier={HEADLINE_MAX_FONT_SCALE}
      {...props}
    />
  );
}
