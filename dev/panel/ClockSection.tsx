import {useEffect, useReducer, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {DAY_MS, HOUR_MS, isDay} from '@domain/days';
import {services, switches, whileAway} from '../browserPhone';
import {Section, whenText} from './controls';

const STEPS = {
  '−1 day': -DAY_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const setOffset = (clockOffset: number): void =>
  whileAway(() => switches.setState({clockOffset}));

function jumpTo(form: FormData): void {
  const day = form.get('day');
  if (isDay(day)) {
    setOffset(services.clock.instantOf(day, '08:00') - Date.now());
  }
}

export function ClockSection(): ReactNode {
  const {clockOffset} = useStore(switches);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 5000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Section title={`Clock: ${whenText(services.clock.now())}`}>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => setOffset(clockOffset + step)}>
            {label}
          </button>
        ))}
      </div>
      <form className="buttons" action={jumpTo}>
        <input required type="date" name="day" aria-label="Day to jump to" />
        <button>Jump</button>
        <button
          type="button"
          disabled={clockOffset === 0}
          onClick={() => setOffset(0)}>
          Reset
        </button>
      </form>
    </Section>
  );
}
