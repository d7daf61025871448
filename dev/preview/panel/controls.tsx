import {useSyncExternalStore, type ReactNode} from 'react';
import type {FakeState} from '../../fakes/fakeState';
import type {Preview} from '../createPreview';

export type SectionProps = {preview: Preview};

export function useFakeState<Value>(state: FakeState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getValue);
}

export function Section({
  title,
  isOpen = true,
  children,
}: {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}) {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      <div className="controls">{children}</div>
    </details>
  );
}

type SelectProps<Value> = {label: string; options: readonly Value[]};

export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value> & {value: Value; onChange(value: Value): void}) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex] ?? value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function StateSelect<Value extends string | number>({
  state,
  ...props
}: SelectProps<NoInfer<Value>> & {state: FakeState<Value>}) {
  return <Select {...props} value={useFakeState(state)} onChange={state.setValue} />;
}
