import {useStore} from 'zustand';
import {useServices} from '@services/services';
import type {AppState} from './state';
import {storeFor, type Actions} from './storeFor';

export const useAppState = <Slice>(select: (state: AppState) => Slice): Slice =>
  useStore(storeFor(useServices()).state, select);

export const useActions = (): Actions => storeFor(useServices()).actions;
