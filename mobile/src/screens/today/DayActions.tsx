import {listOperableWarehouses} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable, useColors, type IconButtonProps} from '../../components/index.ts';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {TodayOverview} from '../../services/today/todayOverview.ts';
import {NewDocumentDialog} from '../documents/NewDocumentDialog.tsx';

/** New sale, and the start and end of a van's day. A sole trader who uses neither finds those two in the menu. */
export function DayActions({overview}: {overview: TodayOverview}): ReactNode {
  const {t} = useTranslation('today');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const isFieldUser = workspace.user.role === 'seller' || overview.stops.length > 0 || overview.hasVanHistory;
  const canLoadVan = listOperableWarehouses(workspace, 'load').some(van => van.id === workspace.user.vanWarehouseId);
  return (
    <View style={styles.actions}>
      <DayAction
        isMain={overview.stops.length === 0}
        icon="plus"
        label={t('actions.newSale')}
        onPress={() => setIsChoosingType(true)}
      />
      {canLoadVan && (isFieldUser || overview.dueDeliveryCount > 0) && (
        <DayAction
          icon="truck-outline"
          label={t('actions.loadVan')}
          onPress={() => navigation.navigate('StockEntry', {kind: 'load'})}
        />
      )}
      {isFieldUser && (
        <DayAction
          icon="cash-register"
          label={t('actions.closeDay')}
          onPress={() => navigation.navigate('DayClosing')}
        />
      )}
      {isChoosingType && <NewDocumentDialog customerId={undefined} onDismiss={() => setIsChoosingType(false)} />}
    </View>
  );
}

function DayAction({icon, label, onPress, isMain}: IconButtonProps & {isMain?: boolean}): ReactNode {
  const colors = useColors();
  const {isReadOnly} = useSession();
  const foreground = isMain ? 'onAccent' : 'onTopBar';
  const backgroundColor = isMain ? colors.accent : colors.topBarHighlight;
  return (
    <Touchable
      aria-label={label}
      disabled={isReadOnly}
      onPress={onPress}
      style={[styles.action, isReadOnly && styles.disabled, {backgroundColor}]}>
      <Icon name={icon} color={foreground} />
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  disabled: {opacity: 0.45},
});
