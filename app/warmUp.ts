import { TextInput } from 'react-native';
import { BikeMenuButton } from '@/components/main/Bike/BikeMenuButton';
import { BikeScreen } from '@/components/main/Bike/BikeScreen';
import { BikeSummary } from '@/components/main/Service/BikeSummary';
import { HistoryHeader } from '@/components/main/Service/HistoryHeader';
import { LastDoneTile } from '@/components/main/Service/LastDoneTile';
import { SearchField } from '@/components/main/Service/SearchField';
import { ServiceRow } from '@/components/main/Service/ServiceRow';
import { ServicesTab } from '@/components/main/Service/ServicesTab';
import { YearRow } from '@/components/main/Service/YearRow';
import {
  FloatingAction,
  FormScreen,
  IconAction,
  RecordList,
  Strip,
  SwipeRow,
  TextField,
} from '@/components/main/shared';
import { GestureRoot } from '@/components/main/shared/gestureRoot';
import { prefetchSwipes } from '@/components/main/shared/loadSwipes';
import { costOf } from '@/domain/service/costs';
import { historyOf } from '@/domain/service/history';
import { lastDoneIn } from '@/domain/service/lastDone';
import { withYearHeadings } from '@/domain/service/years';
import { selectDiary, selectFormats, selectToday } from '@/store/selectors';
import type { AppThunk, RootState } from '@/store/state';
import { whenIdle } from '@/utils/idle';

// Naming an export runs its module.
const loadHistoryCode = (): unknown => [
  [BikeScreen, BikeMenuButton, ServicesTab, HistoryHeader, BikeSummary, LastDoneTile, SearchField],
  [YearRow, ServiceRow, RecordList, SwipeRow, Strip, FloatingAction, IconAction, TextInput, GestureRoot],
];

const loadFormCode = (): unknown => [FormScreen, TextField];

/** Fills the caches and formatters that the first bike's history reads. */
function prepareHistory(state: RootState): void {
  const diary = selectDiary(state);
  const formats = selectFormats(state);
  const [bike] = diary.bikes;
  if (!bike) return;
  const history = historyOf(diary, bike);
  withYearHeadings(history);
  formats.totals(costOf(lastDoneIn(history).map(({ entry }) => entry)));
  formats.date(selectToday(state));
}

/** Readies the history and the forms while the rider looks at the Garage. Returns a function that stops it. */
export function warmUp(): AppThunk<() => void> {
  return (_dispatch, getState) => {
    const stops = [prefetchSwipes, loadHistoryCode, () => prepareHistory(getState()), loadFormCode].map(
      whenIdle,
    );
    return () => stops.forEach((stop) => stop());
  };
}
