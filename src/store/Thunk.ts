import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { StoreExtra } from './endpoints/api';
import type { Persistence } from './storage/persistence';
import type { AppState } from './state/reducer';

export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  AppState,
  StoreExtra & { persistence: Persistence },
  UnknownAction
>;
