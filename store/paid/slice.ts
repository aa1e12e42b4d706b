import { createSlice } from '@reduxjs/toolkit';

export type PaidState = object;

export const paidSlice = createSlice({ name: 'paid', initialState: {} as PaidState, reducers: {} });
