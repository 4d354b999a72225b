import {getDisplayName, LIMITS, moveStop, type Customer} from '@trajin/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerPicker} from '../../../components/catalog/index.ts';
import {IconButton, ListRow, Notice, PagedList, Section, SectionHeading, Text} from '../../../components/index.ts';
import {getStreet} from '../../../components/map/customerLocation.ts';
import {StopNumber} from '../StopNumber.tsx';
import {StopDialog} from './StopDialog.tsx';

interface StopsFieldProps {
  /** In visiting order. */
  value: Customer[];
  onChange(customers: Customer[]): void;
  /** `header` and `footer` scroll with the stops. */
  header: ReactNode;
  footer: ReactNode;
}

/** Fills its parent with a virtualized list, because a route can have hundreds of stops. */
export function StopsField({value: customers, onChange, header, footer}: StopsFieldProps): ReactNode {
  const {t} = useTranslation('routes');
  const [isPicking, setIsPicking] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const customerIds = customers.map(customer => customer.id);

  function toggleStop(customer: Customer): void {
    onChange(
      customerIds.includes(customer.id) ? customers.filter(({id}) => id !== customer.id) : [...customers, customer],
    );
  }

  function renderStop(customer: Customer, index: number): ReactElement {
    const name = getDisplayName(customer);
    return (
      <ListRow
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
      <PagedList
        query={{rows: customers}}
        getKey={customer => customer.id}
        renderRow={renderStop}
        empty={{icon: 'map-marker-plus-outline', title: t('noStops'), message: t('stops.emptyHint')}}
        header={
          <>
            {header}
            <SectionHeading
              icon="map-marker-multiple-outline"
              title={t('stops.title', {stopCount: customers.length})}
              action={{icon: 'plus', label: t('stops.add'), onPress: () => setIsPicking(true)}}
            />
          </>
        }
        footer={
          <Section>
            {customers.length > 0 && (
              <Text variant="caption" color="secondaryText">
                {t('stops.hint')}
              </Text>
            )}
            {footer}
          </Section>
        }
      />
      {customers.length > LIMITS.stopsPerRoute && (
        <Notice isBanner tone="error" message={t('stops.limit', {limit: LIMITS.stopsPerRoute})} />
      )}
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
