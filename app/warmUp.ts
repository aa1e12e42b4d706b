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
import { historyOf, withYearHeadings } from '@/domain/service/history';
import { lastDoneIn } from '@/domain/service/lastDone';
import { selectDiary, selectFormats, selectToday } from '@/store/selectors';
import type { AppThunk } from '@/store/state';
import { whenIdle } from '@/utils/idle';

/** Readies the history and the forms while the rider looks at the Garage. Naming an export runs its module. */
export function warmUp(): AppThunk<void> {
  return (_dispatch, getState) => {
    const formats = selectFormats(getState());
    whenIdle(() => [
      [
        BikeScreen,
        BikeMenuButton,
        ServicesTab,
        HistoryHeader,
        BikeSummary,
        LastDoneTile,
        SearchField,
        YearRow,
        ServiceRow,
      ],
      [RecordList, SwipeRow, Strip, FloatingAction, IconAction, TextInput, GestureRoot],
    ]);
    whenIdle(() => {
      const diary = selectDiary(getState());
      const [bike] = diary.bikes;
      if (!bike) return;
      withYearHeadings(historyOf(diary, bike));
      const lastDone = lastDoneIn(historyOf(diary, bike));
      formats.totals(costOf(lastDone.map(({ entry }) => entry)));
      formats.date(selectToday(getState()));
    });
    whenIdle(() => [FormScreen, TextField, formats.notation]);
    whenIdle(prefetchSwipes);
  };
}
