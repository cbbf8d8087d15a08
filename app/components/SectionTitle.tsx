import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import type {AppTextProps} from './AppText';

export function SectionTitle({style, ...textProps}: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="heading"
      style={[styles.title, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 12},
});
