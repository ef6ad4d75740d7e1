import { useStore } from 'zustand';
import { createDateRequestStore } from '../../../src/platform/createDateRequestStore';
import type { DatePicker } from '../../../src/platform/PlatformAdapters';
import { DateDialog } from './DateDialog';

export function createBrowserDatePicker(): DatePicker {
  const { store, pickDate } = createDateRequestStore();

  function DatePickerHost(): React.ReactNode {
    const { request } = useStore(store);
    return request && <DateDialog {...request} />;
  }

  return { pickDate, Host: DatePickerHost };
}
