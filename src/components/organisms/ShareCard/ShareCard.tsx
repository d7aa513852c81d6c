import type {ReactNode, Ref} from 'react';
import {StyleSheet, Text, View, type TextStyle} from 'react-native';
import {KindIcon, Mark, Perforation, sizeToFit} from '@components/atoms';
import {strings} from '@constants/languages';
import {FONTS, layout, LIME, NAVY} from '@constants/theme';
import type {CardFacts} from '@domain/items/rescue';
import {formatMoney} from '@domain/money/formatMoney';

/** Sizes below are for a card this wide, its navy margin included. */
const DRAWN_WIDTH = 390;
const MARGIN = 20;
const FACE_HEIGHT = 376;
const STUB_HEIGHT = 70;

export const SHARE_CARD_ASPECT =
  DRAWN_WIDTH / (FACE_HEIGHT + STUB_HEIGHT + 2 * MARGIN);

interface ShareCardProps {
  ref?: Ref<View>;
  facts: CardFacts;
  locale: string;
  width: number;
}

/** A picture rather than a screen: it takes nothing from the theme or the system's text size. */
export function ShareCard({
  ref,
  facts: {kind, money, merchant},
  locale,
  width,
}: ShareCardProps): ReactNode {
  const at = (size: number): number => Math.round((size * width) / DRAWN_WIDTH);
  const type = (size: number, fontFamily: string): TextStyle[] => [
    styles.text,
    {fontFamily, fontSize: at(size), lineHeight: at(size * 1.3)},
  ];
  const amount = formatMoney(money, locale);

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={[strings.rescue.rescued, amount, merchant]
        .filter(Boolean)
        .join(', ')}
      style={[styles.margin, {width, padding: at(MARGIN)}]}>
      <View style={[styles.card, {borderRadius: at(28)}]}>
        <View
          style={[
            layout.centre,
            {
              height: at(FACE_HEIGHT),
              paddingHorizontal: at(24),
              paddingTop: at(8),
            },
          ]}>
          <View
            style={[
              layout.centre,
              styles.margin,
              {
                width: at(88),
                height: at(88),
                borderRadius: at(44),
                marginBottom: at(20),
              },
            ]}>
            <KindIcon kind={kind} size={at(46)} color={LIME} />
          </View>
          <Text allowFontScaling={false} style={type(24, FONTS.extraBold)}>
            {strings.rescue.rescued}
          </Text>
          <Text
            allowFontScaling={false}
            style={type(sizeToFit(amount, 296, 84), FONTS.extraBold)}>
            {amount}
          </Text>
          {merchant ? (
            <Text
              allowFontScaling={false}
              style={type(merchant.length > 30 ? 16 : 20, FONTS.bold)}>
              {merchant}
            </Text>
          ) : null}
        </View>
        <View
          style={[
            layout.centre,
            styles.stub,
            {height: at(STUB_HEIGHT), gap: at(8)},
          ]}>
          <Perforation
            edge="top"
            lineColor={`${NAVY}59`}
            notchColor={NAVY}
            notchRadius={at(11)}
          />
          <Mark onLime width={at(25)} />
          <Text allowFontScaling={false} style={type(17, FONTS.extraBold)}>
            {strings.appName}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {backgroundColor: NAVY},
  card: {backgroundColor: LIME},
  stub: {flexDirection: 'row'},
  text: {maxWidth: '100%', color: NAVY, textAlign: 'center'},
});
