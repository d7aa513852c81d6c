import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card, Icon, Text} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import type {Day} from '@domain/days';
import {useFormat} from '@store/useFormat';
import {useReminderOutlook} from '../../shared/useReminderOutlook';
import {styles} from '../styles';

interface DeadlineCardProps {
  day: Day | '';
  phrase(day: string): string;
  isEditable?: boolean;
}

/** Says the deadline back to the holder, with the days on which they will hear of it. */
export function DeadlineCard({
  day,
  phrase,
  isEditable,
}: DeadlineCardProps): ReactNode {
  const format = useFormat();
  const {upcomingFor, whyNone} = useReminderOutlook();
  const isBehind = day !== '' && day < format.today;

  function lines(): [string, string] {
    if (!day) {
      return [strings.form.expiresOn, strings.form.setDirectly];
    }
    const deadline = phrase(format.day(day, 'full'));
    if (isBehind) {
      return [deadline, strings.form.goneBy];
    }
    const days = upcomingFor(day).map(reminder =>
      format.day(reminder.day, 'short'),
    );
    return [
      deadline,
      days.length > 0 ? strings.form.remindersOn(days) : whyNone,
    ];
  }

  const [headline, detail] = lines();
  return (
    <Card
      fill={isBehind ? 'urgentFill' : 'softAccent'}
      radius="button"
      style={[layout.row, styles.deadline]}>
      <Icon name="bell-ring-outline" />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text preset="strong" style={layout.shrink}>
            {headline}
          </Text>
          {day !== '' && !isBehind && (
            <Text preset="label">{format.countdown(day).text}</Text>
          )}
        </View>
        <Text preset="caption">{detail}</Text>
      </View>
      {isEditable && <Icon name="pencil-outline" size={18} />}
    </Card>
  );
}
