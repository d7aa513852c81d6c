import Clipboard from '@react-native-clipboard/clipboard';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '@components/atoms';
import {Group} from '@components/molecules';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {isLongNote, maskReference} from '@domain/items/discretion';
import type {Item} from '@domain/items/item';
import {useShowToast} from '@hooks/useToast';
import {useFormat} from '@store/useFormat';

function Fact({
  name,
  value,
  children,
}: PropsWithChildren<{name: string; value: string}>): ReactNode {
  return (
    <View style={styles.fact}>
      <View style={[layout.fill, styles.words]}>
        <Text preset="caption" color="muted">
          {name}
        </Text>
        <Text selectable>{value}</Text>
      </View>
      {children}
    </View>
  );
}

function Reference({code}: {code: string}): ReactNode {
  const showToast = useShowToast();
  const [isShown, setIsShown] = useState(false);
  const copy = (): void => {
    Clipboard.setString(code);
    showToast({text: strings.detail.copied});
  };
  return (
    <Fact
      name={strings.form.reference}
      value={isShown ? code : maskReference(code)}>
      <IconButton
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        label={
          isShown ? strings.detail.hideReference : strings.detail.showReference
        }
        onPress={() => setIsShown(!isShown)}
      />
      <IconButton
        icon="content-copy"
        label={strings.detail.copyReference}
        onPress={copy}
      />
    </Fact>
  );
}

function LongNote({note}: {note: string}): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <Fact
      name={strings.form.note}
      value={isShown ? note : strings.detail.foldedNote}>
      <IconButton
        icon={isShown ? 'chevron-up' : 'chevron-down'}
        label={isShown ? strings.detail.hideNote : strings.detail.showNote}
        onPress={() => setIsShown(!isShown)}
      />
    </Fact>
  );
}

export function ItemFacts({
  item: {kind, title, purchaseDate, windowDays, reference, note},
}: {
  item: Item;
}): ReactNode {
  const format = useFormat();
  const kindName = strings.kinds[kind].name;
  const facts = [
    kindName !== title && (
      <Fact key="kind" name={strings.detail.kind} value={kindName} />
    ),
    purchaseDate && (
      <Fact
        key="purchase"
        name={strings.form.purchaseDate}
        value={format.day(purchaseDate, 'medium')}
      />
    ),
    windowDays && (
      <Fact
        key="window"
        name={strings.detail.window}
        value={format.days(windowDays)}
      />
    ),
    reference && <Reference key="reference" code={reference} />,
    note &&
      (isLongNote(note) ? (
        <LongNote key="note" note={note} />
      ) : (
        <Fact key="note" name={strings.form.note} value={note} />
      )),
  ].filter(Boolean);
  return facts.length > 0 && <Group>{facts}</Group>;
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -8,
    paddingVertical: 10,
  },
  words: {paddingVertical: 2},
});
