import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {finishErasing, writeItems} from '@storage/steps';
import {storeFor} from '@store/storeFor';
import {appStore, foreground, services, switches, tray} from '../browserPhone';
import {sampleTickets} from '../sampleTickets';
import {Checkbox, Section} from './controls';

async function loadSamples(): Promise<void> {
  const {actions} = storeFor(services);
  await actions.askForPermission();
  await actions.changeSettings({onboarded: true});
  await writeItems(sampleTickets(services.clock.today(), services.clock.now()));
  window.location.reload();
}

async function reinstall(): Promise<void> {
  await finishErasing();
  tray.state.setState(tray.state.getInitialState());
  appStore.state.setState({isOnPhone: false});
  window.location.reload();
}

function setAndroid(isAndroid: boolean): void {
  switches.setState({isAndroid});
  window.location.reload();
}

export function PhoneSection(): ReactNode {
  const {isOffline, isAndroid} = useStore(switches);
  const {isInBackground} = useStore(foreground);
  return (
    <Section title="Phone">
      <div className="buttons">
        <button
          onClick={() =>
            foreground.setState({isInBackground: !isInBackground})
          }>
          {isInBackground ? 'Bring to front' : 'Send to background'}
        </button>
        <button onClick={reinstall}>Reinstall</button>
        <button onClick={loadSamples}>Load sample tickets</button>
      </div>
      <Checkbox
        label="Offline"
        value={isOffline}
        onChange={value => switches.setState({isOffline: value})}
      />
      <Checkbox
        label="Pauses unused apps, as Android does"
        value={isAndroid}
        onChange={setAndroid}
      />
    </Section>
  );
}
