import {Fragment, useSyncExternalStore, type ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {Mark} from '@components/atoms';
import {Themed} from '@components/templates';
import {strings} from '@constants/languages';
import {layout, NAVY, NAVY_THEME} from '@constants/theme';
import {useServices} from '@services/services';

/** Continues the launch screen. */
export function Cover(): ReactNode {
  return (
    <Themed theme={NAVY_THEME}>
      <View
        accessible
        role="img"
        aria-label={strings.appName}
        style={[StyleSheet.absoluteFill, layout.centre, styles.cover]}>
        <Mark width={98} />
      </View>
    </Themed>
  );
}

/** Keeps amounts and codes out of the app switcher. */
export function SwitcherCover(): ReactNode {
  const {lifecycle} = useServices();
  const isInFront = useSyncExternalStore(
    lifecycle.onChange,
    lifecycle.isInFront,
  );
  // On iOS, modal screens and sheets lie above the app's own views.
  const Layer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;
  return isInFront ? null : (
    <Layer>
      <Cover />
    </Layer>
  );
}

const styles = StyleSheet.create({cover: {backgroundColor: NAVY}});
