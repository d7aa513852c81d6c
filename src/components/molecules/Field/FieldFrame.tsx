import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Announcement, Text} from '@components/atoms';
import {layout} from '@constants/theme';

export interface FieldProps {
  label: string;
  /** Where the screen's title or a placeholder already says what the field is. */
  hideLabel?: boolean;
  error?: string;
  /** Marks the field when its error is shown beneath a whole row of fields. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FieldFrame({
  ref,
  label,
  hideLabel,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps> & {ref: Ref<View>}): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={[layout.tight, style]}>
      {!hideLabel && (
        <Text aria-hidden preset="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      <Announcement text={error} />
    </View>
  );
}
