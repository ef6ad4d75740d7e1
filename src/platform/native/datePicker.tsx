import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';
import { createDateRequestStore } from '../createDateRequestStore';
import { parseInitialDate, toDateValue } from '../dateValues';
import type { DatePicker } from '../PlatformAdapters';
import { IosDateOverlay } from './IosDateOverlay';

const androidDatePicker: DatePicker = {
  pickDate: ({ initialDate }) =>
    new Promise(resolve => {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: parseInitialDate(initialDate),
        onValueChange: (_event, date) => resolve(toDateValue(date)),
        onDismiss: () => resolve(null),
        onError: () => resolve(null),
      });
    }),
};

function createIosDatePicker(): DatePicker {
  const { store, pickDate } = createDateRequestStore();

  function DatePickerHost(): React.ReactNode {
    const { request } = useStore(store);
    return request && <IosDateOverlay {...request} />;
  }

  return {
    Host: DatePickerHost,
    pickDate(options) {
      Keyboard.dismiss();
      return pickDate(options);
    },
  };
}

export function createNativeDatePicker(): DatePicker {
  return Platform.OS === 'android' ? androidDatePicker : createIosDatePicker();
}
