import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Mark,
  Spinner,
  Text,
  TextButton,
  Tappable,
} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {useTask} from '@hooks/useTask';
import {useShowToast} from '@hooks/useToast';
import {useServices} from '@services/services';
import {selectActiveCount, selectHasPlus} from '@store/selectors';
import {useActions, useAppState} from '@store/useStore';
import {useAppNavigation} from '../../shared/useAppNavigation';

export function PlusCard(): ReactNode {
  const navigation = useAppNavigation();
  const {billing} = useServices();
  const {restorePlus} = useActions();
  const showToast = useShowToast();
  const hasPlus = useAppState(selectHasPlus);
  const count = useAppState(selectActiveCount);
  const [title, detail] = hasPlus
    ? [strings.plus.owned, strings.plus.plusInUse(count)]
    : [strings.plus.get, strings.plus.freeInUse(count)];

  const [restore, isRestoring] = useTask(async () =>
    showToast({
      text: billing
        ? strings.plus.outcomes[await restorePlus()]
        : strings.plus.noStore,
    }),
  );

  const status = (
    <View style={layout.row}>
      <Mark width={33} />
      <View style={layout.shrink}>
        <Text preset="heading" color="onBrand">
          {title}
        </Text>
        <Text preset="caption" color="mutedOnBrand">
          {detail}
        </Text>
      </View>
    </View>
  );

  return (
    <Card fill="brand" radius="hero" style={[layout.spread, styles.card]}>
      {hasPlus ? (
        <View style={styles.status}>{status}</View>
      ) : (
        <Tappable
          label={`${title}, ${detail}`}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.status}>
          {status}
        </Tappable>
      )}
      {isRestoring ? (
        <Spinner color="accent" label={strings.plus.waiting} />
      ) : (
        <TextButton
          color="accent"
          label={strings.plus.restore}
          onPress={restore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 68, paddingHorizontal: 18, paddingVertical: 12},
  status: {flexGrow: 1, flexBasis: 170, justifyContent: 'center'},
});
