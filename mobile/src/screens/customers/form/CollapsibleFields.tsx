import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Section, Text, Touchable, useColors} from '../../../components/index.ts';
import {SPACING, TOUCH_TARGET} from '../../../constants/spacing.ts';
import type {CustomerField, CustomerFormState} from './useCustomerForm.ts';

interface CollapsibleFieldsProps extends PropsWithChildren {
  form: CustomerFormState;
  /** The fields among `children`. */
  fields: CustomerField[];
  title: string;
  summary: string;
}

/** Starts collapsed unless one of its fields is required, and expands when one has an error. */
export function CollapsibleFields({form, fields, title, summary, children}: CollapsibleFieldsProps): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(fields.some(field => form.requiredFields.includes(field)));
  if (!isExpanded && fields.some(form.getError)) {
    setIsExpanded(true);
  }
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.header, {borderColor: colors.divider}]}>
        <View style={styles.texts}>
          <Text variant="heading" color="primary">
            {title}
          </Text>
          {!isExpanded && (
            <Text variant="caption" color="secondaryText">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isExpanded && <Section>{children}</Section>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1},
});
