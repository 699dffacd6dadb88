// The store's types. Slices join it as their modules load, so state is read through their selectors.
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Vault } from './storage/vault';

export type RootState = Readonly<Record<string, unknown>>;
export type AppDispatch = ThunkDispatch<RootState, Vault, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Vault, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
