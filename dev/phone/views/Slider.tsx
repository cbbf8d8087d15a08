import type {SliderProps} from '@react-native-community/slider';
import type {CSSProperties} from 'react';
import {View} from 'react-native';

/** A range input, which follows the pointer inside a rotated view as the native sliders do. */
export function Slider({
  value = 0,
  minimumValue = 0,
  maximumValue = 1,
  ...props
}: SliderProps) {
  const fraction = (value - minimumValue) / (maximumValue - minimumValue);
  const variables = {
    '--fraction': fraction,
    '--minimum-track-color': props.minimumTrackTintColor,
    '--maximum-track-color': props.maximumTrackTintColor,
    '--thumb-color': props.thumbTintColor,
  } as CSSProperties;
  return (
    <View style={props.style}>
      <input
        type="range"
        className="slider"
        style={variables}
        dir={props.inverted ? 'rtl' : 'ltr'}
        min={minimumValue}
        max={maximumValue}
        step={props.step || 'any'}
        value={value}
        disabled={props.disabled}
        aria-label={props['aria-label'] ?? props.accessibilityLabel}
        aria-valuetext={
          props['aria-valuetext'] ?? props.accessibilityValue?.text
        }
        data-testid={props.testID}
        onChange={event =>
          props.onValueChange?.(event.currentTarget.valueAsNumber)
        }
      />
    </View>
  );
}
