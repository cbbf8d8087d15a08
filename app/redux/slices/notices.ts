import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Notice, Side} from '../../types/conversation';
import {sessionEnded} from './session';

const initialState: Record<Side, Notice | null> = {A: null, B: null};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeChanged(
      state,
      {payload}: PayloadAction<{side: Side; notice: Notice | null}>,
    ) {
      state[payload.side] = payload.notice;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {noticeChanged} = noticesSlice.actions;
