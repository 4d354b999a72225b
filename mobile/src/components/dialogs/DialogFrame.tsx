import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '../../constants/spacing.ts';
import {TopBar} from '../layout/TopBar.tsx';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';
import {Overlay} from './Overlay.tsx';

const DIALOG_WIDTH = 520;

export interface DialogFrameProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
  /** Takes a fixed height, for content that has none of its own: a list, a map or a camera. */
  isTall?: boolean;
}

/** A dialog's title bar and surface, with no padding or scrolling. */
export function DialogFrame({title, onDismiss, isTall, children}: DialogFrameProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {fontScale} = useLayout();
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={[styles.area, {marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left}]}>
        <View
          style={[
            styles.dialog,
            isTall && styles.tall,
            {maxWidth: DIALOG_WIDTH * fontScale, backgroundColor: colors.surface},
          ]}>
          <TopBar title={title} actions={[{icon: 'close', label: t('actions.close'), onPress: onDismiss}]} />
          {children}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md, pointerEvents: 'box-none'},
  dialog: {width: '100%', flexShrink: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  tall: {flex: 1, maxHeight: 1000},
});
