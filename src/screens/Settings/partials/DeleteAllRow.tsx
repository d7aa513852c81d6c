import {useState, type ReactNode} from 'react';
import {Row, TextField} from '@components/molecules';
import {ConfirmSheet} from '@components/organisms';
import {strings} from '@constants/languages';
import {useSheet} from '@hooks/useSheet';
import {useShowToast} from '@hooks/useToast';
import {useActions} from '@store/useStore';

export function DeleteAllRow(): ReactNode {
  const {deleteAllData} = useActions();
  const showToast = useShowToast();
  const sheet = useSheet();
  const [typed, setTyped] = useState('');

  const ask = (): void => {
    setTyped('');
    sheet.open(true);
  };

  async function erase(): Promise<void> {
    if (!(await deleteAllData()).ok) {
      showToast({text: strings.settings.notDeleted});
    }
  }

  return (
    <>
      <Row title={strings.settings.deleteAll} color="danger" onPress={ask} />
      <ConfirmSheet
        control={sheet}
        title={strings.settings.deleteAllTitle}
        body={strings.settings.deleteAllBody}
        confirm={{
          label: strings.settings.deleteEverything,
          look: 'danger',
          disabled: typed.trim() !== strings.settings.deleteWord,
          onPress: () => sheet.closeThen(erase),
        }}>
        <TextField
          label={strings.settings.typeToDelete}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </ConfirmSheet>
    </>
  );
}
