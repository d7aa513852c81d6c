import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {appStore} from '../browserPhone';
import {STORE_OUTCOMES} from '../standIns/pretendStore';
import {Section, Select} from './controls';

export function StoreSection(): ReactNode {
  const {outcome, delayMs, account} = useStore(appStore.state);
  return (
    <Section title={`App store purchase: ${account}`}>
      <Select
        label="Outcome"
        value={outcome}
        options={STORE_OUTCOMES}
        onChange={value => appStore.state.setState({outcome: value})}
      />
      <Select
        label="Delay (ms)"
        value={delayMs}
        options={[0, 1000, 3000, 15000]}
        onChange={value => appStore.state.setState({delayMs: value})}
      />
      <div className="buttons">
        <button disabled={account !== 'pending'} onClick={appStore.approve}>
          Approve
        </button>
        <button disabled={account !== 'owned'} onClick={appStore.refund}>
          Refund
        </button>
      </div>
    </Section>
  );
}
