import Clipboard from '@react-native-clipboard/clipboard';
import {useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {strings} from '@constants/languages';
import {
  extract,
  MAX_EMAIL_LENGTH,
  type Extraction,
  type FoundDay,
} from '@domain/extraction';
import type {Draft} from '@domain/items/draft';
import {MAX_LENGTH} from '@domain/items/item';
import {cutToLength, fitsLength} from '@domain/text';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';
import type {NewItemParams} from '../ItemForm';
import {useStartAdding} from '../shared/useStartAdding';

/** What the chips show. */
export interface Picks extends Pick<
  Draft,
  'amount' | 'currency' | 'merchant' | 'kind'
> {
  expiry: FoundDay | null;
}

export interface Reading {
  extraction: Extraction;
  picks: Picks;
}

interface PasteEmailState {
  text: string;
  changeText(text: string): void;
  error?: string;
  paste(): Promise<void>;
  read(): void;
  reading: Reading | null;
  changePicks(change: Partial<Picks>): void;
  keepsText: boolean;
  toggleKeepsText(): void;
  isNoteCut: boolean;
  accept(picks: Picks): void;
}

export function usePasteEmail(): PasteEmailState {
  const startAdding = useStartAdding();
  const {today, locale, amount: amountText} = useFormat();
  const deviceCurrency = useAppState(state => state.deviceCurrency);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [reading, setReading] = useState<Reading | null>(null);
  const [keepsText, setKeepsText] = useState(false);
  const refuseLength = (): void =>
    setError(strings.paste.tooLong(MAX_EMAIL_LENGTH));

  function changeText(next: string): void {
    if (!fitsLength(next, MAX_EMAIL_LENGTH)) {
      return refuseLength();
    }
    setText(next);
    setError(undefined);
    setReading(null);
  }

  async function paste(): Promise<void> {
    const copied = await Clipboard.getString().catch(() => '');
    // Android gives the word "null" for a clip that is not text.
    return copied.trim() === '' || copied === 'null'
      ? setError(strings.paste.clipboardEmpty)
      : changeText(copied);
  }

  function openForm({known, notice}: NewItemParams): void {
    const note = keepsText ? cutToLength(text.trim(), MAX_LENGTH.note) : '';
    startAdding({screen: 'NewItem', params: {known: {...known, note}, notice}});
  }

  function read(): void {
    if (text.trim() === '') {
      return setError(error ?? strings.paste.noText);
    }
    const result = extract(text, {today, locale, deviceCurrency});
    if (!result.ok) {
      return refuseLength();
    }
    Keyboard.dismiss();
    const {money, expiry, merchant, kind} = result.value;
    if (money.candidates.length + expiry.candidates.length === 0) {
      return openForm({
        known: {kind: 'other'},
        notice: strings.paste.nothingFound,
      });
    }
    setReading({
      extraction: result.value,
      picks: {
        amount: money.chosen ? amountText(money.chosen) : '',
        currency: money.chosen?.currency ?? deviceCurrency,
        expiry: expiry.chosen,
        merchant: merchant.chosen ?? '',
        kind: kind ?? 'other',
      },
    });
    AccessibilityInfo.announceForAccessibility(strings.paste.found);
  }

  return {
    text,
    changeText,
    error,
    paste,
    read,
    reading,
    changePicks: change =>
      setReading(
        current =>
          current && {...current, picks: {...current.picks, ...change}},
      ),
    keepsText,
    toggleKeepsText: () => setKeepsText(!keepsText),
    isNoteCut: keepsText && !fitsLength(text.trim(), MAX_LENGTH.note),
    accept: ({expiry, ...known}) =>
      openForm({
        known: {
          ...known,
          expiresOn: expiry && expiry.day >= today ? expiry.day : '',
        },
      }),
  };
}
