import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { useWindowTopInset } from '../hooks/useWindowTopInset';
import { RegisterSheetContext, SheetHostHeightContext } from './SheetProvider';

// The library's own background and handle are announced as sliders named "Bottom Sheet".
const Background = ({ style }) => <View style={[style, styles.background]} />;

const Handle = () => {
  const { colors } = useTheme();

  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
};

const Backdrop = ({ style, ...backdropProps }) => {
  const { colors } = useTheme();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
};

const Container = ({ children }) => (
  <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
    {children}
  </View>
);

/** The base of `Sheet`: presented while mounted, and animated out after unmounting. */
const SheetModal = ({ onClose, children }) => {
  const { colors } = useTheme();
  // Constant across connectivity changes, since an open sheet can miss a change of `topInset`.
  const topInset = useWindowTopInset();
  const hostHeight = useContext(SheetHostHeightContext);
  const modalRef = useRef(null);
  const navigation = useContext(NavigationContext);
  const registerSheet = useContext(RegisterSheetContext);
  const requestClose = useEffectEvent(() => onClose());

  useEffect(() => registerSheet(), [registerSheet]);

  // A notification press or a link can open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', () => requestClose()), [navigation]);
  // `onDismiss` also fires after unmounting, when `onClose` could close a sheet opened since.
  // A state update is ignored by then.
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => {
    if (isDismissed) requestClose();
  }, [isDismissed]);

  // `dismiss` must precede the portal's own cleanup, or content that has not animated in remains.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();

    return () => {
      Keyboard.dismiss();
      modal.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });

    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => setIsDismissed(true)}
      stackBehavior="push"
      topInset={topInset}
      // After a resize, the library ignores a move to position 0, so the sheet stops short of it.
      maxDynamicContentSize={hostHeight - topInset - spacing.xxl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors.surface }}
      handleComponent={Handle}
    >
      {children}
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
});

export default SheetModal;
