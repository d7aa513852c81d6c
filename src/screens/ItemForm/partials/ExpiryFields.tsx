import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip, Text} from '@components/atoms';
import {SelectField} from '@components/molecules';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import type {Kind} from '@domain/items/item';
import {quickDatesFor} from '@domain/items/presets';
import {useFormat} from '@store/useFormat';
import {useDayPicker} from '../../shared/useDayPicker';
import {styles} from '../styles';
import {useDraftField} from '../useDraftField';
import {DeadlineCard} from './DeadlineCard';

export function ExpiryFields({kind}: {kind: Kind}): ReactNode {
  const format = useFormat();
  const {value, set, error, props} = useDraftField('expiresOn');
  const picker = useDayPicker({
    title: props.label,
    value,
    todayIs: 'earliest',
    onPick: set,
  });
  const quickDates = quickDatesFor(kind, format.today);
  const {hint} = strings.kinds[kind];

  return (
    <>
      <SelectField
        {...props}
        icon="calendar-blank-outline"
        value={value && format.day(value, 'medium')}
        placeholder={strings.form.chooseDate}
        error={error}
        onPress={picker.open}
      />
      {quickDates.length > 0 && (
        <View style={layout.tight}>
          {quickDates.some(({span}) => span) && (
            <Text preset="label" color="muted">
              {strings.form.fromToday}
            </Text>
          )}
          <View style={layout.wrap}>
            {quickDates.map(({day, span}) => (
              <Chip
                key={day}
                text={
                  span ? strings.form.spans[span] : format.day(day, 'short')
                }
                look={day === value ? 'chosen' : 'choice'}
                onPress={() => set(day)}
                style={quickDates.length > 4 && styles.third}
              />
            ))}
          </View>
        </View>
      )}
      {value !== '' && (
        <DeadlineCard day={value} phrase={strings.form.goodThru} />
      )}
      {hint && (
        <Text preset="caption" color="muted">
          {hint}
        </Text>
      )}
      {picker.view}
    </>
  );
}
