import {Children, useEffect, useRef, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {PAGE_PADDING} from '../../context/theme';

type PagerProps = PropsWithChildren<{
  index: number;
  /** Called when a swipe brings another child into view. */
  onIndexChange(index: number): void;
}>;

/** Shows one child at a time. Each child scrolls vertically if it is too tall. */
export function Pager({index, onIndexChange, children}: PagerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(index);
  const [width, setWidth] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (visibleIndexRef.current !== index) {
      scrollRef.current?.scrollTo({
        x: index * width,
        animated: !isMotionReduced,
      });
    }
  }, [index, width, isMotionReduced]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const previousIndex = visibleIndexRef.current;
    const visibleIndex = Math.round(event.nativeEvent.contentOffset.x / width);
    visibleIndexRef.current = visibleIndex;
    // While scrolling towards a new `index`, the children in between are not reported.
    if (previousIndex === index && visibleIndex !== index) {
      onIndexChange(visibleIndex);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="pager"
      horizontal
      pagingEnabled
      bounces={false}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onScroll={handleScroll}
      style={[styles.pager, width === 0 && styles.unmeasured]}>
      {Children.map(children, (child, childIndex) => (
        <ScrollView
          aria-hidden={childIndex !== index}
          tabIndex={childIndex === index ? 0 : -1}
          persistentScrollbar
          style={{width}}
          contentContainerStyle={styles.page}>
          {child}
        </ScrollView>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1},
  unmeasured: {opacity: 0},
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
  },
});
