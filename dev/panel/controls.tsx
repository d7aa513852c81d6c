import type {PropsWithChildren, ReactNode} from 'react';

export function Section({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <section>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & {options: readonly Value[]}): ReactNode {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({target}) =>
          onChange(options[target.selectedIndex] ?? value)
        }>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Checkbox({
  label,
  value,
  onChange,
}: ControlProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={({target}) => onChange(target.checked)}
      />
    </label>
  );
}

export const whenText = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
}).format;
