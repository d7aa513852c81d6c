import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {Icon, Text, Tappable, type IconName} from '@components/atoms';
import {layout, type ColorRole} from '@constants/theme';

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'accessibilityState'
> {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  color?: ColorRole;
  isBold?: boolean;
  /** In place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({
  title,
  detail,
  value,
  icon,
  color,
  isBold,
  trailing,
  onPress,
  ...access
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color="muted" />}
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text
            preset={isBold ? 'strong' : 'body'}
            color={color}
            style={layout.shrink}>
            {title}
          </Text>
          {value && (
            <Text color="muted" style={layout.shrink}>
              {value}
            </Text>
          )}
        </View>
        {detail ? (
          <Text preset="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-right" size={20} color="muted" />)}
    </>
  );
  const style = [layout.row, styles.row];
  return onPress ? (
    <Tappable
      {...access}
      label={[title, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({row: {minHeight: 50, paddingVertical: 10}});
