import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '@constants/theme';

const SMALLEST_LEGIBLE = 0.45;
const DRAWN_WIDTH = 350;

/** Shrinks a picture into the room that the words leave, so that they never give way to it. */
export function Fitted({children}: PropsWithChildren): ReactNode {
  const [room, setRoom] = useState({width: 0, height: 0});
  const [height, setHeight] = useState(Infinity);
  const scale = Math.min(room.width / DRAWN_WIDTH, room.height / height);
  const opacity = Number(scale >= SMALLEST_LEGIBLE);

  return (
    <View
      style={[layout.fill, layout.centre]}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
      <View
        style={[layout.stack, styles.picture, {opacity, transform: [{scale}]}]}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {position: 'absolute', width: DRAWN_WIDTH, paddingVertical: 8},
});
