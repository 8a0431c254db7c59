import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
}

const initialState: SessionState = { token: null };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenReceived: (_state, { payload }: PayloadAction<string>) => ({ token: payload }),
    /** Wipes the store and the device's cache, and so leads to Sign in. */
    sessionEnded: () => initialState,
  },
  selectors: { selectToken: (state) => state.token },
});

export const { tokenReceived, sessionEnded } = session.actions;
export const { selectToken } = session.selectors;
