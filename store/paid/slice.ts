import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StandInState, StoreAnswer } from '@/types/billing.types';
import type { DriveFault, DriveFile } from '@/types/drive.types';

/** Where the rider's last Buy or Restore purchase stands. */
export type PurchaseStep = 'idle' | 'waiting' | 'notStored' | StoreAnswer['kind'];

export interface Offer {
  price?: string;
  /** Present only when the stand-in is the store. */
  standIn?: StandInState;
}

export type BackupWork = { stage: 'preparing' | 'uploading' | 'tidying'; share: number };

/** The one thing that the app is doing with Drive. */
export type DriveWork =
  BackupWork | { stage: 'connecting' | 'disconnecting' } | { stage: 'downloading'; fileId: string };

/** Neither field is there while the list loads. */
export interface BackupListing {
  files?: DriveFile[];
  fault?: DriveFault;
}

export interface PaidState {
  /** A new object for each step, so that a slow check can tell that it has been overtaken. */
  purchase: { step: PurchaseStep };
  offer: Offer;
  work?: DriveWork;
  listing: BackupListing;
}

const initialState: PaidState = { purchase: { step: 'idle' }, offer: {}, listing: {} };

export const paidSlice = createSlice({
  name: 'paid',
  initialState,
  reducers: {
    purchaseMoved: (state, { payload }: PayloadAction<PurchaseStep>) => {
      state.purchase = { step: payload };
    },
    offerLoaded: (state, { payload }: PayloadAction<Offer>) => {
      state.offer = payload;
    },
    workMoved: (state, { payload }: PayloadAction<DriveWork | undefined>) => {
      state.work = payload;
    },
    listingChanged: (state, { payload }: PayloadAction<BackupListing>) => {
      state.listing = payload;
    },
  },
});

export const { purchaseMoved, offerLoaded, workMoved, listingChanged } = paidSlice.actions;
