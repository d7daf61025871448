import type {Unsubscribe} from '../../src/shared/services';

/** Holds the state of the fake operating system. The preview passes localStorage. */
export type StateStorage = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
};

export function createMemoryStateStorage(): StateStorage {
  const items = new Map<string, string>();
  return {getItem: key => items.get(key) ?? null, setItem: (key, value) => items.set(key, value)};
}

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
  };
}

/** An observable JSON value that survives a reload of the preview. */
export function createFakeState<Value>(storage: StateStorage, key: string, initialValue: Value) {
  const changes = createEmitter<Value>();
  const storedJson = storage.getItem(key);
  let currentValue: Value = storedJson === null ? initialValue : JSON.parse(storedJson);
  return {
    getValue: () => currentValue,
    setValue(value: Value) {
      currentValue = value;
      storage.setItem(key, JSON.stringify(value));
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}

export type FakeState<Value> = ReturnType<typeof createFakeState<Value>>;
