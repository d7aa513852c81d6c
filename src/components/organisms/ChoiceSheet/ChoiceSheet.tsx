import {useState, type ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Announcement, Icon} from '@components/atoms';
import {Row, SearchField} from '@components/molecules';
import {strings} from '@constants/languages';
import {GUTTER} from '@constants/theme';
import {searchBy} from '@domain/items/search';
import {Sheet, type SheetProps} from '../Sheet';

export interface Choice {
  id: string;
  title: string;
  detail?: string;
}

interface ChoiceListProps {
  searchLabel: string;
  choices: readonly Choice[];
  chosenId: string | undefined;
  onChoose(id: string): void;
}

const searchChoices = searchBy<Choice>(
  ({id, title, detail = ''}) => `${id} ${title} ${detail}`,
);

function ChoiceList({
  searchLabel,
  choices,
  chosenId,
  onChoose,
}: ChoiceListProps): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        style={styles.inset}
      />
      <FlatList
        data={searchChoices(choices, query)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={
          <Announcement
            preset="body"
            color="muted"
            text={strings.common.noMatch(query)}
          />
        }
        renderItem={({item: {id, title, detail}}) => (
          <Row
            isBold
            title={title}
            detail={detail}
            accessibilityState={{selected: id === chosenId}}
            trailing={
              id === chosenId && <Icon name="check-circle" color="link" />
            }
            onPress={() => onChoose(id)}
          />
        )}
      />
    </>
  );
}

/** A long list to search and choose one from. */
export function ChoiceSheet({
  control,
  title,
  onChoose,
  ...list
}: ChoiceListProps & Pick<SheetProps, 'control' | 'title'>): ReactNode {
  return (
    <Sheet isTall control={control} title={title}>
      <ChoiceList
        {...list}
        onChoose={id => {
          onChoose(id);
          control.close();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: GUTTER, paddingVertical: 6},
});
