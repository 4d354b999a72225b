import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {MaxTextScaleContext} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';
import {ModalSlot} from './ModalSlot.tsx';

export interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button, the screen reader's escape gesture and a press on the backdrop. */
  onDismiss(): void;
}

/** A native modal over a dimmed backdrop. It is shown while it is mounted. */
export function Overlay({label, onDismiss, children}: OverlayProps): ReactNode {
  const colors = useColors();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
      />
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onDismiss} style={styles.content}>
        <MaxTextScaleContext value={undefined}>
          {children}
          <ModalSlot />
        </MaxTextScaleContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, pointerEvents: 'box-none'},
});
