import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_PADDING} from '../context/theme';
import {useTheme} from '../context/ThemeContext';

type PageProps = PropsWithChildren<{
  header?: ReactNode;
  /** The main action, pinned below the content. */
  footer?: ReactNode;
  /** An open sheet. It hides the page from screen readers. */
  sheet?: ReactNode;
  backgroundColor?: string;
  /** True if the page itself has a text field. A sheet avoids the keyboard on its own. */
  shouldAvoidKeyboard?: boolean;
}>;

/** The frame of the owner's screens. Without a footer, the content extends under the home bar. */
export function Page({
  header,
  footer,
  sheet,
  backgroundColor,
  shouldAvoidKeyboard = false,
  children,
}: PageProps) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: footer ? insets.bottom : 0,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={shouldAvoidKeyboard}
      style={[styles.fill, {backgroundColor: backgroundColor ?? colors.page}]}>
      <View aria-hidden={Boolean(sheet)} style={[styles.fill, padding]}>
        {header}
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {sheet}
    </KeyboardAvoidingView>
  );
}

type PageContentProps = PropsWithChildren<{
  ref?: Ref<ScrollView>;
  style?: StyleProp<ViewStyle>;
}>;

/** A page's padded column. It fills the page, and scrolls when it is taller. */
export function PageContent({ref, style, children}: PageContentProps) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      persistentScrollbar
      contentContainerStyle={[styles.content, style]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: 12, padding: PAGE_PADDING},
  footer: {
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 8,
    paddingBottom: 12,
  },
});
