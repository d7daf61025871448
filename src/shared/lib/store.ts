import {
  addListener,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import type {Services} from '../services';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns an action that registers a listener when it is dispatched. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, Services>();
