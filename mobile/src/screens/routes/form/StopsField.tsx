import {getDisplayName, LIMITS, moveStop, type Customer} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerPicker} from '../../../components/catalog/index.ts';
import {Button, IconButton, ListRow, Notice, Section, SectionHeading, Text} from '../../../components/index.ts';
import {getStreet} from '../../../components/map/customerLocation.ts';
import {StopNumber} from '../StopNumber.tsx';
import {StopDialog} from './StopDialog.tsx';

interface StopsFieldProps {
  /** In visiting order. */
  value: Customer[];
  onChange(customers: Customer[]): void;
}

export function StopsField({value: customers, onChange}: StopsFieldProps): ReactNode {
  const {t} = useTranslation('routes');
  const [isPicking, setIsPicking] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const customerIds = customers.map(customer => customer.id);

  function toggleStop(customer: Customer): void {
    onChange(
      customerIds.includes(customer.id) ? customers.filter(({id}) => id !== customer.id) : [...customers, customer],
    );
  }

  function renderStop(customer: Customer, index: number): ReactNode {
    const name = getDisplayName(customer);
    return (
      <ListRow
        key={customer.id}
        leading={<StopNumber position={index + 1} />}
        title={name}
        details={[getStreet(customer)]}
        onPress={() => setEditedIndex(index)}
        trailing={
          <>
            <IconButton
              icon="arrow-up"
              label={t('stops.moveUp', {name})}
              disabled={index === 0}
              onPress={() => onChange(moveStop(customers, index, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              label={t('stops.moveDown', {name})}
              disabled={index === customers.length - 1}
              onPress={() => onChange(moveStop(customers, index, index + 1))}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <SectionHeading icon="map-marker-multiple-outline" title={t('stops.title', {stopCount: customers.length})} />
      {customers.map(renderStop)}
      <Section>
        {customers.length > LIMITS.stopsPerRoute && (
          <Notice tone="error" message={t('stops.limit', {limit: LIMITS.stopsPerRoute})} />
        )}
        <Text variant="caption" color="secondaryText">
          {customers.length > 0 ? t('stops.hint') : t('stops.emptyHint')}
        </Text>
        <Button variant="outlined" icon="plus" label={t('stops.add')} onPress={() => setIsPicking(true)} />
      </Section>
      {isPicking && (
        <CustomerPicker selectedIds={customerIds} onSelect={toggleStop} onDismiss={() => setIsPicking(false)} />
      )}
      {editedIndex !== null && (
        <StopDialog
          name={getDisplayName(customers[editedIndex])}
          position={editedIndex + 1}
          stopCount={customers.length}
          onMove={position => onChange(moveStop(customers, editedIndex, position - 1))}
          onRemove={() => toggleStop(customers[editedIndex])}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
