import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';
import {Button, type ButtonProps} from '../basics/Button.tsx';
import {ButtonRow} from '../layout/ButtonRow.tsx';
import {Footer} from '../layout/Footer.tsx';
import {ScrollBody} from '../layout/ScrollBody.tsx';
import {Section} from '../layout/Section.tsx';
import {DialogFrame} from './DialogFrame.tsx';

export interface DialogProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
  /** Pinned under the content, main action last. */
  actions?: ButtonProps[];
}

/** Shown while it is mounted. */
export function Dialog({title, onDismiss, actions = [], children}: DialogProps): ReactNode {
  return (
    <DialogFrame title={title} onDismiss={onDismiss}>
      <ScrollBody fitsContent>
        <View style={styles.content}>
          <Section>{children}</Section>
        </View>
      </ScrollBody>
      {actions.length > 0 && (
        <Footer>
          <ButtonRow>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
          </ButtonRow>
        </Footer>
      )}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: SPACING.sm},
});
