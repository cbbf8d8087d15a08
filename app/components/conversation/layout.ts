import {StyleSheet, useWindowDimensions} from 'react-native';

export const HALF_PADDING = 16;

/**
 * Both halves must keep room for the transcript, so the labels of their fixed
 * controls scale less than the transcript and the sheets do.
 */
export const CONTROL_MAX_FONT_SCALE = 1.3;

const COMPACT_WINDOW_HEIGHT = 740;

export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

export const layoutStyles = StyleSheet.create({
  rotated: {transform: [{rotate: '180deg'}]},
});
