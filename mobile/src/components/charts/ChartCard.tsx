import {compareDecimals} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../i18n/useFormat.ts';
import {IconButton} from '../basics/IconButton.tsx';
import {Text} from '../basics/Text.tsx';
import {DetailRow} from '../rows/DetailRow.tsx';
import {Card} from '../summaries/Card.tsx';
import {AmountBars, type AmountBar} from './AmountBars.tsx';

export interface ChartEntry extends AmountBar {
  /** What the amount belongs to, in full. */
  name: string;
}

interface ChartCardProps {
  title: string;
  /** At least one. */
  entries: readonly ChartEntry[];
  isListInitiallyOpen?: boolean;
}

function findHighestIndex(entries: readonly ChartEntry[]): number {
  return entries.reduce(
    (highestIndex, {amount}, index) =>
      compareDecimals(amount, entries[highestIndex].amount) > 0 ? index : highestIndex,
    0,
  );
}

/** A bar chart that names the pressed bar, at first the highest, and can list every amount as text. */
export function ChartCard({title, entries, isListInitiallyOpen = false}: ChartCardProps): ReactNode {
  const {t} = useTranslation('activity');
  const {formatAmount} = useFormat();
  const [pressedName, setPressedName] = useState<string | null>(null);
  const [isListOpen, setIsListOpen] = useState(isListInitiallyOpen);
  const pressedIndex = entries.findIndex(entry => entry.name === pressedName);
  const highestIndex = findHighestIndex(entries);
  const selectedIndex = pressedIndex === -1 ? highestIndex : pressedIndex;
  const {name, amount} = entries[selectedIndex];
  return (
    <Card fillsHeight>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading" color="primary">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(selectedIndex === highestIndex ? 'charts.highest' : 'charts.selected', {name, amount})}
          </Text>
        </View>
        <IconButton
          icon={isListOpen ? 'chevron-up' : 'format-list-bulleted'}
          label={t(isListOpen ? 'charts.hideList' : 'charts.showList', {title})}
          onPress={() => setIsListOpen(!isListOpen)}
        />
      </View>
      <AmountBars
        bars={entries}
        selectedIndex={selectedIndex}
        onSelect={index => setPressedName(entries[index].name)}
        accessibilityLabel={t('charts.image', {title})}
      />
      {isListOpen &&
        entries.map(entry => <DetailRow key={entry.name} label={entry.name} value={formatAmount(entry.amount)} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'flex-start'},
  titles: {flex: 1, gap: 2},
});
