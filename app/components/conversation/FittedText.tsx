import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {getMinLineHeightRatio} from '../../utils/scripts';
import {AppText} from '../AppText';
import {useHalf} from './HalfContext';

const MAX_FONT_SIZE = 60;
const MIN_FONT_SIZE = 28;
const FONT_SIZE_STEP = 8;
const PADDING = 24;
/** The average width of a bold letter, in font sizes. */
const LETTER_WIDTH_RATIO = 0.6;
/** Matches words of the scripts that put spaces between words. */
const SPACED_WORD_PATTERN = /[!-\u0DFF\u10A0-\u139F\u1E00-\u1FFF]+/g;

function getLongestWordLength(text: string): number {
  return Math.max(
    1,
    ...(text.match(SPACED_WORD_PATTERN) ?? []).map(word => word.length),
  );
}

/** Shows `text` as large as fits without breaking a word, and scrolls at the smallest size. */
export function FittedText({text}: {text: string}) {
  const {language} = useHalf();
  const lineWidth = useWindowDimensions().width - 2 * PADDING;
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [heightLimitedSize, setHeightLimitedSize] = useState(MAX_FONT_SIZE);

  const widthLimitedSize =
    lineWidth / (getLongestWordLength(text) * LETTER_WIDTH_RATIO);
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.floor(Math.min(heightLimitedSize, widthLimitedSize)),
  );
  const lineHeight = Math.round(fontSize * getMinLineHeightRatio(language));

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.content}
      onLayout={({nativeEvent}) => setViewHeight(nativeEvent.layout.height)}>
      <AppText
        // A new key measures the text again once the view's height is known.
        key={viewHeight}
        variant="display"
        maxFontSizeMultiplier={fontSize === MIN_FONT_SIZE ? 2 : 1}
        onLayout={({nativeEvent}) => {
          if (nativeEvent.layout.height > viewHeight - 2 * PADDING) {
            setHeightLimitedSize(fontSize - FONT_SIZE_STEP);
          }
        }}
        style={{fontSize, lineHeight}}>
        {text}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: PADDING},
});
