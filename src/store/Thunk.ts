import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { StoreExtra } from './api';
import type { Keeper } from './offline/keeper';
import type { AppState } from './reducer';

export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  AppState,
  StoreExtra & { keeper: Keeper },
  UnknownAction
>;
