import {useSyncExternalStore, type ReactNode} from 'react';
import {ClockSection} from './ClockSection';
import {PhoneSection} from './PhoneSection';
import {ReminderSection} from './ReminderSection';
import {StoreSection} from './StoreSection';

// The same width as in page.css.
const wideWindow = window.matchMedia('(min-width: 800px)');

function onResize(listener: () => void): () => void {
  wideWindow.addEventListener('change', listener);
  return () => wideWindow.removeEventListener('change', listener);
}

export function Panel(): ReactNode {
  const isWide = useSyncExternalStore(onResize, () => wideWindow.matches);
  return (
    isWide && (
      <aside className="panel" aria-label="Control panel">
        <h2>Pretend phone</h2>
        <ClockSection />
        <PhoneSection />
        <ReminderSection />
        <StoreSection />
      </aside>
    )
  );
}
