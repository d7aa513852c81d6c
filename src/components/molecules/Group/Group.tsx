import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '@components/atoms';
import {useTheme} from '@hooks/useTheme';

/** A card of rows with a line between them, under an optional caption. */
export function Group({
  caption,
  children,
}: PropsWithChildren<{caption?: string}>): ReactNode {
  const {colors} = useTheme();
  return (
    <View style={styles.group}>
      {caption && (
        <Text
          role="heading"
          preset="label"
          color="muted"
          style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View
            style={
              index > 0 && [styles.divided, {borderColor: colors.divider}]
            }>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 8},
  caption: {marginTop: 4},
  card: {paddingHorizontal: 16},
  divided: {borderTopWidth: 1},
});
