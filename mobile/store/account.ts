import type { Contact, User } from '@qr-tag/core/model';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUser: build.query<User, void>({ query: () => '/me', providesTags: ['Account'] }),
    getContact: build.query<Contact, void>({
      query: () => '/me/contact',
      providesTags: ['Account'],
    }),
  }),
});

interface AccountState {
  user: User | null;
  contact: Contact | null;
}

const initialState: AccountState = { user: null, contact: null };

/** The last answers, kept on the device, so that a failed read changes nothing. */
export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userReceived(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    contactSaved(state, { payload }: PayloadAction<Partial<Contact>>) {
      if (state.contact) Object.assign(state.contact, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(accountApi.endpoints.getUser.matchFulfilled, (state, { payload }) => {
        state.user = payload;
      })
      .addMatcher(accountApi.endpoints.getContact.matchFulfilled, (state, { payload }) => {
        state.contact = payload;
      }),
  selectors: {
    selectUser: (state) => state.user,
    selectLacksEmail: (state) => state.user?.email === null,
    selectContact: (state) => state.contact,
  },
});

export const { userReceived, contactSaved } = account.actions;
export const { selectUser, selectLacksEmail, selectContact } = account.selectors;
