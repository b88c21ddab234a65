import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { StoreExtra } from './api';
import type { Persistence } from './offline/persistence';
import type { AppState } from './reducer';

export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  AppState,
  StoreExtra & { persistence: Persistence },
  UnknownAction
>;
