import type {ReactNode} from 'react';
import {Group, Row} from '@components/molecules';
import {strings} from '@constants/languages';
import {programOf} from '@domain/sites';
import {useSheet} from '@hooks/useSheet';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';
import {CurrencySheet} from '../../shared/CurrencySheet';
import {StateSheet} from '../../shared/StateSheet';
import {useChangeSettings} from '../../shared/useChangeSettings';

export function HomeGroup(): ReactNode {
  const format = useFormat();
  const changeSettings = useChangeSettings();
  const settings = useAppState(state => state.settings);
  const ratesAsOf = useAppState(state => state.rates?.asOf);
  const currencySheet = useSheet();
  const stateSheet = useSheet();

  return (
    <>
      <Group>
        <Row
          title={strings.settings.homeCurrency}
          value={settings.homeCurrency}
          detail={
            ratesAsOf &&
            strings.settings.ratesAsOf(format.day(ratesAsOf, 'medium'))
          }
          onPress={() => currencySheet.open(true)}
        />
        <Row
          title={strings.unclaimed.state}
          value={programOf(settings.state)?.name ?? strings.settings.notSet}
          onPress={() => stateSheet.open(true)}
        />
      </Group>
      <CurrencySheet
        control={currencySheet}
        title={strings.settings.homeCurrency}
        chosenId={settings.homeCurrency}
        onChoose={homeCurrency => changeSettings({homeCurrency})}
      />
      <StateSheet
        control={stateSheet}
        chosenId={settings.state}
        onChoose={state => changeSettings({state})}
      />
    </>
  );
}
