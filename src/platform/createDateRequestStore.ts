import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DatePicker } from './PlatformAdapters';

export interface DateRequest {
  title: string;
  initialDate: string | null;
  /** Ends the request; null cancels it. */
  resolveDate(date: string | null): void;
}

/** Connects `pickDate` to a picker that is a view: the store holds the open request. */
export function createDateRequestStore(): {
  store: StoreApi<{ request: DateRequest | null }>;
  pickDate: DatePicker['pickDate'];
} {
  const store = createStore<{ request: DateRequest | null }>(() => ({ request: null }));
  return {
    store,
    pickDate: options =>
      new Promise(resolve => {
        function resolveDate(date: string | null): void {
          store.setState({ request: null });
          resolve(date);
        }
        store.getState().request?.resolveDate(null);
        store.setState({ request: { ...options, resolveDate } });
      }),
  };
}
