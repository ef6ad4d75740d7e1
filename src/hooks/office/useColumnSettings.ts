import { useState } from 'react';

export interface ColumnSettings<Setting> {
  settings: Setting[];
  getSetting(columnIndex: number): Setting | undefined;
  updateSetting(columnIndex: number, changes: Partial<Setting>): void;
}

/** The user's choices per spreadsheet column. They are discarded when `tableKey` changes. */
export function useColumnSettings<Setting extends { columnIndex: number }>(
  tableKey: string,
): ColumnSettings<Setting> {
  const [state, setState] = useState({ tableKey, settings: [] as Setting[] });
  const getCurrentSettings = (current: typeof state): Setting[] =>
    current.tableKey === tableKey ? current.settings : [];
  const settings = getCurrentSettings(state);

  return {
    settings,
    getSetting: columnIndex => settings.find(setting => setting.columnIndex === columnIndex),
    updateSetting: (columnIndex, changes) =>
      setState(current => {
        const currentSettings = getCurrentSettings(current);
        const previous = currentSettings.find(setting => setting.columnIndex === columnIndex);
        const updated = { ...previous, ...changes, columnIndex } as Setting;
        return {
          tableKey,
          settings: [...currentSettings.filter(setting => setting !== previous), updated],
        };
      }),
  };
}
