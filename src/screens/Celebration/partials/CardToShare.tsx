import type {ComponentProps, ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {ShareCard} from '@components/organisms';

const IMAGE_WIDTH = 1170;

/** A copy behind the screen, laid out at the image's own size so that it is sharp on any display. */
export function CardToShare(
  card: Omit<ComponentProps<typeof ShareCard>, 'width'>,
): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
      <ShareCard {...card} width={Math.ceil(IMAGE_WIDTH / PixelRatio.get())} />
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {overflow: 'hidden', pointerEvents: 'none'},
});
