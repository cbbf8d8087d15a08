import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../context/theme';

/**
 * Detects that a wrapping row of controls needed a second line, which depends
 * on the language and the font scale. The caller then uses its narrow layout.
 */
export function useHasWrapped(): [boolean, (event: LayoutChangeEvent) => void] {
  const [hasWrapped, setHasWrapped] = useState(false);

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > MIN_TOUCH_SIZE * 1.5) {
      setHasWrapped(true);
    }
  }

  return [hasWrapped, handleLayout];
}
