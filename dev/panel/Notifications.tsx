import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import type {ReminderMessage} from '@domain/reminders/reminder';
import {foreground, tray} from '../browserPhone';

const MOST_SHOWN = 3;

function Banner({
  title,
  body,
  onTap,
  onClear,
}: ReminderMessage & {onTap(): void; onClear(): void}): ReactNode {
  return (
    <div className="notification">
      <button onClick={onTap}>
        <strong>{title}</strong> {body}
      </button>
      <button aria-label="Clear notification" onClick={onClear}>
        ✕
      </button>
    </div>
  );
}

/** The banners that a phone would slide over the app. */
export function Notifications(): ReactNode {
  const delivered = useStore(tray.state, state => state.delivered);
  const {systemNote} = useStore(foreground);
  const clearNote = (): void => foreground.setState({systemNote: ''});

  const open = (id: string): void => {
    foreground.setState({isInBackground: false});
    tray.tap(id);
  };

  return (
    <div className="notifications" role="region" aria-label="Notifications">
      {systemNote && (
        <Banner
          title="System settings"
          body={systemNote}
          onTap={clearNote}
          onClear={clearNote}
        />
      )}
      {delivered.slice(0, MOST_SHOWN).map(({id, message}) => (
        <Banner
          key={id}
          {...message}
          onTap={() => open(id)}
          onClear={() => tray.dismiss(id)}
        />
      ))}
    </div>
  );
}
