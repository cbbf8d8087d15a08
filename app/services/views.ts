import type {SliderProps} from '@react-native-community/slider';
import type {ComponentType, PropsWithChildren} from 'react';
import type {StyleProp, TextProps, ViewStyle} from 'react-native';

/** A gradient from the top left to the bottom right. */
export type GradientProps = PropsWithChildren<{
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
}>;

export interface WebPageProps {
  url: string;
  /** The page's name for screen readers. */
  title: string;
  /** Called with the URL of each page that has loaded. */
  onPageLoaded(url: string): void;
  onLoadFailed(): void;
}

/** Components whose drawing or measurements come from the operating system. */
export interface Views {
  Gradient: ComponentType<GradientProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  Slider: ComponentType<SliderProps>;
  /** Text that follows the system font scale. */
  Text: ComponentType<TextProps>;
  WebPage: ComponentType<WebPageProps>;
}
