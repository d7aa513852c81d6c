import {useMemo, type ReactNode} from 'react';
import {ChoiceSheet} from '@components/organisms';
import {strings} from '@constants/languages';
import {CURRENCIES} from '@domain/money/currencies';
import type {SheetControl} from '@hooks/useSheet';
import {useAppState} from '@store/useStore';

interface CurrencySheetProps {
  control: SheetControl;
  title?: string;
  chosenId: string;
  onChoose(currency: string): void;
}

export function CurrencySheet({
  title = strings.form.currency,
  ...sheet
}: CurrencySheetProps): ReactNode {
  const device = useAppState(state => state.deviceCurrency);
  const home = useAppState(state => state.settings.homeCurrency);
  const choices = useMemo(() => {
    const rank = (code: string): number => [home, device].lastIndexOf(code);
    return CURRENCIES.map(({code, name}) => ({
      id: code,
      title: code,
      detail: name,
    })).sort((a, b) => rank(b.id) - rank(a.id));
  }, [device, home]);

  return (
    <ChoiceSheet
      {...sheet}
      title={title}
      searchLabel={strings.currencies.search}
      choices={choices}
    />
  );
}
