import { appShown } from '../phoneSlice';
import { selectSettings } from '../selectors';
import type { StartListening } from '../state';
import { backUpIfDue } from './backup';
import { syncBackgroundSlots } from './connection';
import { checkPurchase } from './purchase';

export function listenForPaidWork(startListening: StartListening): void {
  startListening({
    actionCreator: appShown,
    effect: async (_action, { dispatch, extra: { billing } }) => {
      billing.watch(() => void dispatch(checkPurchase()));
      await dispatch(checkPurchase());
    },
  });

  // Apart from the purchase check, so that a slow store holds up no backup.
  startListening({
    actionCreator: appShown,
    effect: async (_action, { dispatch, getState }) => {
      const { driveConnected, autoBackup } = selectSettings(getState());
      if (driveConnected) await dispatch(backUpIfDue());
      if (autoBackup) await dispatch(syncBackgroundSlots());
    },
  });
}
