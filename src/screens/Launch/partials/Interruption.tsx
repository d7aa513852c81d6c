import type {ReactNode} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Scroller} from '@components/atoms';
import {Placard} from '@components/molecules';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface InterruptionProps {
  cause: keyof typeof strings.interruption;
  onRetry?(): void;
}

export function Interruption({cause, onRetry}: InterruptionProps): ReactNode {
  const {colors} = useTheme();
  return (
    <SafeAreaView style={[layout.fill, {backgroundColor: colors.background}]}>
      <Scroller>
        <Placard
          icon="lifebuoy"
          {...strings.interruption[cause]}
          onRetry={onRetry}
        />
      </Scroller>
    </SafeAreaView>
  );
}
