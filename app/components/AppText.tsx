import {useContext} from 'react';
import type {TextProps, TextStyle} from 'react-native';
import {ReaderContext} from '../context/ReaderContext';
import {useServices} from '../context/ServicesContext';
import {TYPOGRAPHY} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import type {LanguageOption} from '../types/language';
import {getDirectionMark, getMinLineHeightRatio} from '../utils/scripts';

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
  /** The language of the text. The default is the reader's language. */
  language?: LanguageOption;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  language,
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const {Text} = useServices().views;
  const {colors} = useTheme();
  const readerLanguage = useContext(ReaderContext);
  const textLanguage = language ?? readerLanguage;
  const font = TYPOGRAPHY[variant];
  const startEdge = readerLanguage?.isRightToLeft ? 'right' : 'left';

  const textStyle: TextStyle = {
    ...font,
    color: color ?? colors.text,
    textAlign: isCentered ? 'center' : startEdge,
  };
  if (textLanguage) {
    textStyle.writingDirection = textLanguage.isRightToLeft ? 'rtl' : 'ltr';
    textStyle.lineHeight = Math.max(
      font.lineHeight,
      Math.round(font.fontSize * getMinLineHeightRatio(textLanguage)),
    );
  }

  return (
    <Text
      accessibilityLanguage={textLanguage?.code}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, style]}
      {...textProps}>
      {textLanguage && getDirectionMark(textLanguage)}
      {children}
    </Text>
  );
}
