import {useState, type ReactNode} from 'react';
import {Banner, Group, Row, SelectField} from '@components/molecules';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {
  programOf,
  secureHostOf,
  STATE_PROGRAMS,
  type StateProgram,
} from '@domain/sites';
import {useSheet} from '@hooks/useSheet';
import {useShowToast} from '@hooks/useToast';
import {useServices} from '@services/services';
import {useAppState} from '@store/useStore';
import {StateSheet} from '../shared/StateSheet';
import {useAppNavigation} from '../shared/useAppNavigation';
import {ProgramCard} from './partials/ProgramCard';

export function Unclaimed(): ReactNode {
  const navigation = useAppNavigation();
  const {connectivity} = useServices();
  const showToast = useShowToast();
  const stateSheet = useSheet();
  const homeState = useAppState(state => state.settings.state);
  // A state picked here stands until the one in Settings changes.
  const [picked, setPicked] = useState({code: homeState, over: homeState});
  const chosen = programOf(picked.over === homeState ? picked.code : homeState);

  const open = async ({officialUrl}: StateProgram): Promise<void> =>
    (await connectivity.isOffline())
      ? showToast({text: strings.unclaimed.offline})
      : navigation.navigate('Site', {url: officialUrl});

  return (
    <Page
      isTab
      title={strings.tabs.Unclaimed}
      subtitle={strings.unclaimed.subtitle}>
      <Banner
        icon="shield-alert-outline"
        title={strings.unclaimed.warningTitle}
        body={strings.unclaimed.warningBody}
      />
      <SelectField
        label={strings.unclaimed.state}
        value={chosen?.name}
        placeholder={strings.unclaimed.chooseState}
        onPress={() => stateSheet.open(true)}
      />
      {chosen && <ProgramCard program={chosen} onOpen={() => open(chosen)} />}
      <Group
        caption={chosen ? strings.unclaimed.elsewhere : strings.unclaimed.all}>
        {STATE_PROGRAMS.map(program => (
          <Row
            key={program.code}
            isBold
            title={program.name}
            detail={secureHostOf(program.officialUrl) ?? ''}
            onPress={() => open(program)}
          />
        ))}
      </Group>
      <StateSheet
        control={stateSheet}
        chosenId={chosen?.code}
        onChoose={code => setPicked({code, over: homeState})}
      />
    </Page>
  );
}
