import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useCallback, useRef} from 'react';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_PADDING, RADII} from '../context/theme';
import {useTheme} from '../context/ThemeContext';
import {useRotatedSheetGestures} from '../hooks/useRotatedSheetGestures';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Title} from './Title';

interface SheetProps {
  title: string;
  closeLabel: string;
  /** Called when the sheet has reached its open position. */
  onOpened?(): void;
  /** Called after the closing animation; the parent then unmounts the sheet. */
  onClosed(): void;
  /** Receives the function that starts the closing animation. */
  children(closeSheet: () => void): ReactNode;
  /** False keeps a drag or a press on the backdrop from discarding typed text. */
  isDismissible?: boolean;
  /** True inside the partner's half, which is rotated by 180 degrees. */
  isRotated?: boolean;
  testID?: string;
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  const {colors} = useTheme();
  return (
    <View style={[style, styles.background, {backgroundColor: colors.base}]} />
  );
}

function SheetHandle() {
  const {colors} = useTheme();
  return <View style={[styles.handle, {backgroundColor: colors.outline}]} />;
}

/** A bottom sheet that opens when mounted, covers its parent and fits its content. */
export function Sheet({
  title,
  closeLabel,
  onOpened,
  onClosed,
  children,
  isDismissible = true,
  isRotated = false,
  testID,
}: SheetProps) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const bottomInset = isRotated ? insets.top : insets.bottom;

  const closeSheet = useCallback(() => {
    Keyboard.dismiss();
    sheetRef.current?.close();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityLabel={closeLabel}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        style={[props.style, {backgroundColor: colors.backdrop}]}
      />
    ),
    [closeLabel, colors.backdrop, isDismissible],
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      testID={testID}
      style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={isDismissible}
        gestureEventsHandlersHook={
          isRotated ? useRotatedSheetGestures : undefined
        }
        keyboardBlurBehavior="restore"
        topInset={isRotated ? 4 : insets.top}
        onChange={index => index === 0 && onOpened?.()}
        onClose={onClosed}>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: bottomInset + 12},
          ]}>
          <Row>
            <Title style={styles.title}>{title}</Title>
            <IconButton
              icon="close"
              label={closeLabel}
              iconSize={24}
              onPress={closeSheet}
              style={styles.close}
            />
          </Row>
          {children(closeSheet)}
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Keeps scrolled content clear of the system bar. */}
      <View
        style={[
          styles.insetCover,
          {height: bottomInset, backgroundColor: colors.base},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginTop: 8,
    opacity: 0.4,
  },
  content: {paddingHorizontal: PAGE_PADDING},
  insetCover: {position: 'absolute', right: 0, bottom: 0, left: 0},
  title: {flex: 1},
  close: {marginHorizontal: -10},
});
