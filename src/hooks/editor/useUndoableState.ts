import { useState } from 'react';

export interface UndoableState<Value> {
  value: Value;
  canUndo: boolean;
  updateValue: (update: (value: Value) => Value) => void;
  undoUpdate: () => void;
}

export function useUndoableState<Value>(initialValue: Value): UndoableState<Value> {
  const [versions, setVersions] = useState([initialValue]);
  return {
    value: versions[versions.length - 1],
    canUndo: versions.length > 1,
    updateValue: update => setVersions(list => [...list, update(list[list.length - 1])]),
    undoUpdate: () => setVersions(list => (list.length > 1 ? list.slice(0, -1) : list)),
  };
}
