import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {strings} from '@constants/languages';
import {useTask} from '@hooks/useTask';
import {useShowToast} from '@hooks/useToast';
import type {Price} from '@services/billing';
import {selectHasPlus} from '@store/selectors';
import {useActions, useAppState} from '@store/useStore';
import {useAppNavigation} from '../shared/useAppNavigation';

const PRICE_PATIENCE_MS = 10_000;

type StoreAnswer = keyof typeof strings.plus.outcomes;

interface PaywallState {
  /** Null while the store has yet to answer. */
  price: Price | null;
  retryPrice(): void;
  isWaiting: boolean;
  message: string | null;
  unlock(): void;
  restore(): void;
}

export function usePaywall(): PaywallState {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const {getPlusPrice, buyPlus, restorePlus} = useActions();
  const [price, setPrice] = useState<Price | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(
      () => setPrice({status: 'unavailable'}),
      PRICE_PATIENCE_MS,
    );
    getPlusPrice().then(answer => {
      clearTimeout(timer);
      return isCurrent && setPrice(answer);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [getPlusPrice, attempt]);

  // Watching the flag also covers a pending purchase that is approved while this is open.
  const hasPlus = useAppState(selectHasPlus);
  const isDone = useIsFocused() && hasPlus;
  useEffect(() => {
    if (isDone) {
      showToast({text: strings.plus.outcomes.purchased});
      navigation.goBack();
    }
  }, [isDone, navigation, showToast]);

  const [askStore, isAsking] = useTask(
    async (request: () => Promise<StoreAnswer>) => {
      setMessage(null);
      setMessage(strings.plus.outcomes[await request()]);
    },
  );

  return {
    price,
    retryPrice() {
      setPrice(null);
      setMessage(null);
      setAttempt(attempt + 1);
    },
    isWaiting: isAsking || !price,
    message,
    unlock: () => askStore(buyPlus),
    restore: () => askStore(restorePlus),
  };
}
