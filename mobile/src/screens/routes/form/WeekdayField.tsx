import {WEEKDAYS} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FieldProps} from '../../../components/fields/FieldFrame.tsx';
import {FieldFrame, Text, Touchable, useColors} from '../../../components/index.ts';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../../constants/spacing.ts';

interface WeekdayFieldProps extends FieldProps {
  /** ISO weekdays. */
  value: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayField({value, onChange, ...fieldProps}: WeekdayFieldProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();

  function toggleWeekday(weekday: number): void {
    onChange(value.includes(weekday) ? value.filter(other => other !== weekday) : [...value, weekday].sort());
  }

  return (
    <FieldFrame {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.group}>
        {WEEKDAYS.map(weekday => {
          const isChecked = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={t('weekdays', {returnObjects: true})[weekday]}
              aria-checked={isChecked}
              onPress={() => toggleWeekday(weekday)}
              style={[
                styles.weekday,
                {backgroundColor: isChecked ? colors.primary : colors.contextRow, borderColor: colors.background},
              ]}>
              <Text variant="medium" color={isChecked ? 'onPrimary' : 'text'} align="center">
                {t('shortWeekdays', {returnObjects: true})[weekday]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets seven targets of 48 share one row on a 360 dp phone.
  group: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs},
  weekday: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
