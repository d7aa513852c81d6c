import type {ReactNode} from 'react';
import {Chip} from '@components/atoms';
import {TextField} from '@components/molecules';
import {strings} from '@constants/languages';
import {KINDS} from '@domain/items/item';
import {parseAmount} from '@domain/money/parseAmount';
import {useSheet} from '@hooks/useSheet';
import {useFormat} from '@store/useFormat';
import {CurrencySheet} from '../../shared/CurrencySheet';
import {useDayPicker} from '../../shared/useDayPicker';
import type {Picks, Reading} from '../usePasteEmail';
import {EditableChip} from './EditableChip';

export interface FoundChipProps extends Reading {
  onChange(change: Partial<Picks>): void;
}

export function AmountChip({
  extraction,
  picks,
  onChange,
}: FoundChipProps): ReactNode {
  const format = useFormat();
  const offers = extraction.money.candidates.map(({value, excerpt}) => ({
    title: `${format.amount(value)} ${value.currency}`,
    excerpt,
    onChoose: () =>
      onChange({amount: format.amount(value), currency: value.currency}),
  }));
  return (
    <EditableChip
      name={strings.form.amount}
      icon="cash"
      text={picks.amount || strings.paste.noAmount}
      isDoubtful={!parseAmount(picks.amount, picks.currency, format.locale).ok}
      offers={offers}>
      <TextField
        isAmount
        hideLabel
        label={strings.form.amount}
        suffix={picks.currency}
        value={picks.amount}
        onChangeText={amount => onChange({amount})}
      />
    </EditableChip>
  );
}

export function CurrencyChip({picks, onChange}: FoundChipProps): ReactNode {
  const sheet = useSheet();
  return (
    <>
      <Chip
        name={strings.form.currency}
        icon="earth"
        text={picks.currency}
        look="found"
        onPress={() => sheet.open(true)}
      />
      <CurrencySheet
        control={sheet}
        chosenId={picks.currency}
        onChoose={currency => onChange({currency})}
      />
    </>
  );
}

export function DateChip({
  extraction,
  picks,
  onChange,
}: FoundChipProps): ReactNode {
  const format = useFormat();
  const day = picks.expiry?.day ?? '';
  const isAhead = day >= format.today;
  const picker = useDayPicker({
    title: strings.form.expiresOn,
    value: isAhead ? day : '',
    todayIs: 'earliest',
    onPick: picked =>
      onChange({expiry: {day: picked, countedFromToday: false}}),
  });
  const offers = extraction.expiry.candidates.map(({value, excerpt}) => ({
    title: `${value.day} · ${format.day(value.day, 'full')}`,
    excerpt,
    onChoose: () => onChange({expiry: {...value, readsTwoWays: false}}),
  }));
  return (
    <>
      <EditableChip
        name={strings.form.expiresOn}
        icon="calendar-blank-outline"
        text={day || strings.paste.noDate}
        isDoubtful={!isAhead || picks.expiry?.readsTwoWays}
        offers={[
          ...offers,
          {title: strings.paste.otherDate, onChoose: picker.open},
        ]}
      />
      {picker.view}
    </>
  );
}

export function MerchantChip({
  extraction,
  picks,
  onChange,
}: FoundChipProps): ReactNode {
  const offers = extraction.merchant.candidates.map(({value, excerpt}) => ({
    title: value,
    excerpt,
    onChoose: () => onChange({merchant: value}),
  }));
  return (
    <EditableChip
      name={strings.form.merchant}
      icon="storefront-outline"
      text={picks.merchant || strings.paste.noMerchant}
      isDoubtful={!picks.merchant}
      offers={offers}>
      <TextField
        hideLabel
        label={strings.form.merchant}
        value={picks.merchant}
        onChangeText={merchant => onChange({merchant})}
      />
    </EditableChip>
  );
}

export function KindChip({picks, onChange}: FoundChipProps): ReactNode {
  const offers = KINDS.map(kind => ({
    title: strings.kinds[kind].name,
    onChoose: () => onChange({kind}),
  }));
  return (
    <EditableChip
      name={strings.detail.kind}
      icon="shape-outline"
      text={strings.kinds[picks.kind].name}
      offers={offers}
    />
  );
}
