import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Mark, Text} from '@components/atoms';
import {Point, Ticket} from '@components/molecules';
import {strings} from '@constants/languages';
import {layout, LIGHT_THEME, NAVY, type Theme} from '@constants/theme';
import {addDays} from '@domain/days';
import {DAYS_BEFORE, OFFSETS} from '@domain/reminders/reminder';
import {ThemeContext} from '@hooks/useTheme';
import {useFormat} from '@store/useFormat';

const PAPER_ON_NAVY: Theme = {
  ...LIGHT_THEME,
  colors: {...LIGHT_THEME.colors, background: NAVY},
};

const DRAWN_TICKETS = [
  {
    kind: 'gift_card',
    amountMinor: 5000,
    currency: 'USD',
    days: 6,
    rotate: '-4deg',
  },
  {
    kind: 'flight_credit',
    amountMinor: 30000,
    currency: 'USD',
    days: 30,
    rotate: '2.5deg',
  },
  {
    kind: 'fsa',
    amountMinor: 41200,
    currency: 'USD',
    days: 67,
    rotate: '-1.5deg',
  },
] as const;

export function TicketsPicture(): ReactNode {
  const format = useFormat();
  return (
    <ThemeContext value={PAPER_ON_NAVY}>
      {DRAWN_TICKETS.map(({kind, days, rotate, ...money}) => (
        <View
          key={kind}
          aria-hidden
          style={[styles.ticket, {transform: [{rotate}]}]}>
          <Ticket
            kind={kind}
            title={strings.kinds[kind].name}
            detail={strings.kinds[kind].blurb}
            amount={format.money(money)}
            stub={format.countdown(addDays(format.today, days))}
          />
        </View>
      ))}
    </ThemeContext>
  );
}

export function PrivacyPicture(): ReactNode {
  const {promises} = strings.onboarding;
  return (
    <>
      <Card fill="accent" radius="hero" style={[layout.centre, styles.shield]}>
        <Icon name="shield-lock-outline" size={60} color="onAccent" />
      </Card>
      <Point icon="account-off-outline" title={promises.account} />
      <Point icon="eye-off-outline" title={promises.tracking} />
      <Point icon="bank-off-outline" title={promises.bank} />
    </>
  );
}

export function RemindersPicture(): ReactNode {
  const format = useFormat();
  const ticket = DRAWN_TICKETS[1];
  return (
    <ThemeContext value={PAPER_ON_NAVY}>
      {OFFSETS.map(offset => (
        <Card key={offset} aria-hidden style={[layout.row, styles.padded]}>
          <Card
            fill="brand"
            radius="input"
            style={[layout.centre, styles.appIcon]}>
            <Mark width={26} />
          </Card>
          <Text preset="strong" style={layout.fill}>
            {strings.reminders.headline(
              format.money(ticket),
              ticket.kind,
              DAYS_BEFORE[offset],
            )}
          </Text>
        </Card>
      ))}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  ticket: {marginVertical: 6},
  shield: {width: 104, height: 104, marginBottom: 12},
  padded: {padding: 12},
  appIcon: {width: 40, height: 40},
});
