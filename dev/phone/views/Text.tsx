import {createContext, useContext} from 'react';
import {StyleSheet, Text as WebText, type TextProps} from 'react-native';
import {previewSettings} from '../../settings';
import {useStoredValue} from '../../storedValue';

const DEFAULT_FONT_SIZE = 14;

/** The parent Text's font scale, which nested text inherits. Null at the top. */
const ParentScaleContext = createContext<number | null>(null);

/** Multiplies font size and line height by the panel's font scale, as a phone does. */
export function Text({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const {fontScale} = useStoredValue(previewSettings);
  const parentScale = useContext(ParentScaleContext);
  const limitedScale = maxFontSizeMultiplier
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : (parentScale ?? fontScale);
  const scale = allowFontScaling ? limitedScale : 1;
  const {
    fontSize = parentScale === null ? DEFAULT_FONT_SIZE : undefined,
    lineHeight,
  } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return (
    <ParentScaleContext value={scale}>
      <WebText {...props} style={[style, scaledStyle]} />
    </ParentScaleContext>
  );
}
