import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Button, ButtonRow, FieldFrame} from '../../components/index.ts';
import {LIGHT_COLORS} from '../../constants/colors.ts';
import {RADIUS, SPACING} from '../../constants/spacing.ts';
import {MAX_LOGO_KILOBYTES, usePickLogo} from '../../hooks/settings/useSettings.ts';
import {translateError} from '../../i18n/translateError.ts';

export interface LogoFieldProps {
  /** A data URL. */
  value: string | null;
  onChange(value: string | null): void;
  error?: string;
}

export function LogoField({value, onChange, error}: LogoFieldProps): ReactNode {
  const {t} = useTranslation('settings');
  const pickLogo = usePickLogo();
  return (
    <FieldFrame
      label={t('company.logo')}
      hint={t('company.logoHint', {limit: MAX_LOGO_KILOBYTES})}
      error={pickLogo.error ? translateError(pickLogo.error) : error}>
      {value && (
        <Image
          accessible
          role="img"
          aria-label={t('company.logo')}
          source={{uri: value}}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          icon="image-outline"
          label={t('company.chooseLogo')}
          isLoading={pickLogo.isPending}
          onPress={() => pickLogo.mutate(undefined, {onSuccess: logo => logo && onChange(logo)})}
        />
        {value && <Button variant="text" label={t('company.removeLogo')} onPress={() => onChange(null)} />}
      </ButtonRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The logo is printed on white paper, so its background does not follow the theme.
  logo: {
    width: 200,
    height: 80,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
