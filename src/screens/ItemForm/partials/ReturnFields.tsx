import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {Announcement, Chip, Text, Tappable} from '@components/atoms';
import {SelectField, TextField} from '@components/molecules';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {datesOf, readWindow, type Draft} from '@domain/items/draft';
import {QUICK_WINDOWS} from '@domain/items/presets';
import {useFormat} from '@store/useFormat';
import {useDayPicker} from '../../shared/useDayPicker';
import {styles} from '../styles';
import {useDraftField} from '../useDraftField';
import {DeadlineCard} from './DeadlineCard';

export function ReturnFields(): ReactNode {
  const format = useFormat();
  const {clearErrors} = useFormContext<Draft>();
  const purchase = useDraftField('purchaseDate');
  const window = useDraftField('windowDays');
  const expiry = useDraftField('expiresOn');
  const dates = datesOf({
    kind: 'return_window',
    expiresOn: expiry.value,
    purchaseDate: purchase.value,
    windowDays: window.value,
  });
  const lastDay = dates.ok ? dates.value.expiresOn : '';

  // The three depend on each other, so a change to one outdates the errors of all.
  const clearDateErrors = (): void =>
    clearErrors(['purchaseDate', 'windowDays', 'expiresOn']);

  const setWindow = (days: string): void => {
    clearDateErrors();
    window.set(days);
  };
  const purchasePicker = useDayPicker({
    title: strings.form.purchaseDate,
    value: purchase.value,
    todayIs: 'latest',
    onPick(day) {
      clearDateErrors();
      purchase.set(day);
    },
  });
  const expiryPicker = useDayPicker({
    title: strings.form.expiresOn,
    value: lastDay,
    todayIs: 'earliest',
    onPick(day) {
      expiry.set(day);
      purchase.set('');
      setWindow('');
    },
  });

  return (
    <>
      <View style={layout.tight}>
        <View style={styles.pair}>
          <SelectField
            {...purchase.props}
            icon="calendar-blank-outline"
            value={purchase.value && format.day(purchase.value, 'medium')}
            placeholder={strings.form.chooseDate}
            onPress={purchasePicker.open}
            style={layout.fill}
          />
          <TextField
            {...window.props}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={setWindow}
            style={styles.window}
          />
        </View>
        <Announcement text={purchase.error ?? window.error} />
      </View>
      <View style={layout.wrap}>
        {QUICK_WINDOWS.map(days => (
          <Chip
            key={days}
            text={format.days(days)}
            look={days === readWindow(window.value) ? 'chosen' : 'choice'}
            onPress={() => setWindow(String(days))}
          />
        ))}
      </View>
      <Tappable
        label={`${strings.form.expiresOn}, ${lastDay ? format.day(lastDay, 'medium') : strings.form.chooseDate}`}
        onPress={expiryPicker.open}>
        <DeadlineCard isEditable day={lastDay} phrase={strings.form.returnBy} />
      </Tappable>
      <Announcement text={expiry.error} />
      <Text preset="caption" color="muted">
        {strings.kinds.return_window.hint}
      </Text>
      {purchasePicker.view}
      {expiryPicker.view}
    </>
  );
}
