import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Rise} from '@components/atoms';
import {SHARE_CARD_ASPECT, ShareCard} from '@components/organisms';
import {GUTTER, layout} from '@constants/theme';
import type {CardFacts} from '@domain/items/rescue';
import {Confetti} from './Confetti';

interface CardOnShowProps {
  facts: CardFacts;
  locale: string;
  hasConfetti: boolean;
}

const SMALLEST = 260;

/** The card, as large as the room that the screen has for it. */
export function CardOnShow({hasConfetti, ...card}: CardOnShowProps): ReactNode {
  const [width, setWidth] = useState(SMALLEST);
  return (
    <View
      style={[layout.fill, styles.stage]}
      onLayout={({nativeEvent: {layout: room}}) =>
        setWidth(
          Math.max(
            SMALLEST,
            Math.min(room.width, room.height * SHARE_CARD_ASPECT),
          ),
        )
      }>
      <Rise style={[StyleSheet.absoluteFill, layout.centre]}>
        <ShareCard {...card} width={width} />
        {hasConfetti && <Confetti />}
      </Rise>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    minHeight: SMALLEST / SHARE_CARD_ASPECT,
    marginHorizontal: -GUTTER,
    overflow: 'hidden',
  },
});
