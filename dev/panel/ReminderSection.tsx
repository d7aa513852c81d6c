import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {tray, whileAway} from '../browserPhone';
import {Section, Select, whenText} from './controls';

export function ReminderSection(): ReactNode {
  const {permission, answer, pending} = useStore(tray.state);
  return (
    <Section title={`Notifications: ${pending.length} pending`}>
      <Select
        label="Permission"
        value={permission}
        options={['notAsked', 'granted', 'denied']}
        onChange={value =>
          whileAway(() => tray.state.setState({permission: value}))
        }
      />
      <Select
        label="Answer to the prompt"
        value={answer}
        options={['granted', 'denied']}
        onChange={value => tray.state.setState({answer: value})}
      />
      {pending.length > 0 && (
        <ul>
          {pending.map(({id, fireAt, message}) => (
            <li key={id}>
              <span>
                <strong>{message.title}</strong>
                <small>
                  {message.body} · {whenText(fireAt)}
                </small>
              </span>
              <button onClick={() => tray.deliver(id)}>Fire</button>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}
