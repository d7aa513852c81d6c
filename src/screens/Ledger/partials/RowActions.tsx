import {useContext, type ReactNode} from 'react';
import {Touchable} from 'react-native-gesture-handler';
import {Card, Icon, Text} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {RowContext} from './rowContext';

const ACTIONS = [
  {
    name: 'rescue',
    label: strings.ledger.rescueAction,
    icon: 'check-circle',
    fill: 'accent',
    ink: 'onAccent',
  },
  {
    name: 'delete',
    label: strings.common.delete,
    icon: 'trash-can-outline',
    fill: 'danger',
    ink: 'onDanger',
  },
] as const;

export const READER_ACTIONS = ACTIONS.map(({name, label}) => ({name, label}));

export function RowActions({onChosen}: {onChosen(): void}): ReactNode {
  const row = useContext(RowContext);
  return ACTIONS.map(({name, label, icon, fill, ink}) => (
    <Touchable
      key={name}
      accessible
      role="button"
      // On a phone this button ignores aria-label.
      accessibilityLabel={label}
      activeOpacity={layout.pressed.opacity}
      onPress={() => {
        onChosen();
        row?.onAction(name, row.item);
      }}
      style={layout.fill}>
      <Card fill={fill} style={[layout.fill, layout.centre]}>
        <Icon name={icon} color={ink} />
        <Text preset="label" color={ink} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Card>
    </Touchable>
  ));
}
