import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

/** The launcher icon. Its colours are the same in both themes. */
export function Logo({size}: {size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill="#FFFFFF" />
        <G transform="translate(48 48) scale(.94) translate(-48 -48)">
          <Path
            fill="#6A3DE8"
            d="M42 18h24l13.2-7.2c1.4-.8 2.8.1 2.8 1.7V32c0 8-6 14-14 14H42c-8 0-14-6-14-14s6-14 14-14z"
          />
          <Path
            fill="#1F69C1"
            d="M54 78H30l-13.2 7.2c-1.4.8-2.8-.1-2.8-1.7V64c0-8 6-14 14-14h26c8 0 14 6 14 14s-6 14-14 14z"
          />
          <Path
            fill="none"
            stroke="#FFFFFF"
            strokeWidth={5}
            strokeLinecap="round"
            d="M45 29.5v5M55 25.5v13M65 29.5v5M51 61.5v5M41 57.5v13M31 61.5v5"
          />
        </G>
      </Svg>
    </View>
  );
}
