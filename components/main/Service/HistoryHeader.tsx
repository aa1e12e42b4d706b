import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DueStrip } from '@/components/main/Reminder/DueStrip';
import { historyOf } from '@/domain/service/history';
import { searchTextsOf, type HistoryFilter } from '@/domain/service/search';
import { useDiary } from '@/hooks/useStore';
import type { Bike } from '@/types/bike.types';
import { GAP } from '@/utils/metrics';
import { BikeSummary } from './BikeSummary';
import { LastDoneTiles } from './LastDoneTiles';
import { SearchField } from './SearchField';

interface HistoryHeaderProps {
  bike: Bike;
  filter: HistoryFilter;
  onFilter: (change: Partial<HistoryFilter>) => void;
}

export function HistoryHeader({ bike, filter, onFilter }: HistoryHeaderProps): ReactElement {
  const history = historyOf(useDiary(), bike);
  return (
    <View style={styles.header}>
      <BikeSummary bike={bike} />
      {!bike.archivedAt && <DueStrip bike={bike} />}
      <LastDoneTiles bike={bike} selected={filter.type} onSelect={(type) => onFilter({ type })} />
      {history.length > 0 && (
        <SearchField
          value={filter.query}
          onChange={(query) => onFilter({ query })}
          // Folding the texts while the keyboard opens keeps the first keystroke quick.
          onFocus={() => searchTextsOf(history)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingTop: 4 },
});
