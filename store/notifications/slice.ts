import { createSlice } from '@reduxjs/toolkit';

export type NotificationState = object;

export const notificationSlice = createSlice({
  name: 'notifications',
  initialState: {} as NotificationState,
  reducers: {},
});
