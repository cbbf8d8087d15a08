import {useGestureEventsHandlersDefault} from '@gorhom/bottom-sheet';
import type {
  GestureEventHandlerCallbackType,
  GestureEventsHandlersHookType,
} from '@gorhom/bottom-sheet';
import {useMemo} from 'react';

function invertDirection(
  handler: GestureEventHandlerCallbackType,
): GestureEventHandlerCallbackType {
  return (source, event) => {
    'worklet';
    handler(source, {
      ...event,
      translationY: -event.translationY,
      velocityY: -event.velocityY,
    });
  };
}

/** Pan gestures report screen coordinates, so a sheet rotated by 180 degrees negates them. */
export const useRotatedSheetGestures: GestureEventsHandlersHookType = () => {
  const {handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize} =
    useGestureEventsHandlersDefault();
  return useMemo(
    () => ({
      handleOnStart,
      handleOnChange: invertDirection(handleOnChange),
      handleOnEnd: invertDirection(handleOnEnd),
      handleOnFinalize,
    }),
    [handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize],
  );
};
