import type {ReactNode} from 'react';
import {ChoiceSheet} from '@components/organisms';
import {strings} from '@constants/languages';
import {STATE_PROGRAMS} from '@domain/sites';
import type {SheetControl} from '@hooks/useSheet';

const CHOICES = STATE_PROGRAMS.map(({code, name}) => ({id: code, title: name}));

interface StateSheetProps {
  control: SheetControl;
  chosenId: string | undefined;
  onChoose(code: string): void;
}

export function StateSheet(props: StateSheetProps): ReactNode {
  return (
    <ChoiceSheet
      {...props}
      title={strings.unclaimed.state}
      searchLabel={strings.unclaimed.searchStates}
      choices={CHOICES}
    />
  );
}
