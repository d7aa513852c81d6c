import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {Announcement, Text} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {useReveal} from '@hooks/useReveal';
import {useAppState} from '@store/useStore';
import {
  AmountChip,
  CurrencyChip,
  DateChip,
  KindChip,
  MerchantChip,
  type FoundChipProps,
} from './chips';

export function FoundChips(props: FoundChipProps): ReactNode {
  const today = useAppState(state => state.today);
  const reveal = useReveal();
  const view = useRef<View>(null);
  const {expiry} = props.picks;

  return (
    <View ref={view} onLayout={() => reveal(view.current)} style={layout.stack}>
      <Text preset="label" color="muted">
        {strings.paste.found}
      </Text>
      <View style={layout.wrap}>
        <AmountChip {...props} />
        <CurrencyChip {...props} />
        <DateChip {...props} />
        <MerchantChip {...props} />
        <KindChip {...props} />
      </View>
      {expiry && expiry.day < today && (
        <Announcement color="urgent" text={strings.paste.notAhead} />
      )}
      {expiry?.readsTwoWays && (
        <Announcement color="urgent" text={strings.paste.readsTwoWays} />
      )}
      {expiry?.countedFromToday && (
        <Announcement color="urgent" text={strings.paste.countedFromToday} />
      )}
    </View>
  );
}
