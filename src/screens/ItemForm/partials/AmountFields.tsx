import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {Announcement} from '@components/atoms';
import {SelectField, TextField} from '@components/molecules';
import {layout} from '@constants/theme';
import type {Draft} from '@domain/items/draft';
import {useSheet} from '@hooks/useSheet';
import {useFormat} from '@store/useFormat';
import {CurrencySheet} from '../../shared/CurrencySheet';
import {styles} from '../styles';
import {useDraftField} from '../useDraftField';

export function AmountFields(): ReactNode {
  const format = useFormat();
  const {trigger} = useFormContext<Draft>();
  const amount = useDraftField('amount');
  const currency = useDraftField('currency');
  const currencySheet = useSheet();

  const chooseCurrency = (code: string): void => {
    currency.set(code);
    if (amount.value) {
      trigger('amount');
    }
  };

  return (
    <View style={layout.tight}>
      <View style={styles.pair}>
        <TextField
          {...amount.props}
          isAmount
          autoFocus
          placeholder={format.amount({
            amountMinor: 0,
            currency: currency.value,
          })}
          onChangeText={amount.set}
          style={layout.fill}
        />
        <SelectField
          {...currency.props}
          onPress={() => currencySheet.open(true)}
          style={styles.currency}
        />
      </View>
      <Announcement text={amount.error ?? currency.error} />
      <CurrencySheet
        control={currencySheet}
        chosenId={currency.value}
        onChoose={chooseCurrency}
      />
    </View>
  );
}
