import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, IconButton, OptionPicker, SelectField, type Option } from '../../base';
import { ControlRow, controlStyles } from './controls';

export interface Pair {
  source: string;
  target: string;
}

interface PairListProps {
  pairs: readonly Pair[];
  sources: readonly Option[];
  /** The targets that can take `source`, with the best match first. */
  getTargets: (source: string) => readonly Option[];
  addLabel: string;
  onChange: (pairs: Pair[]) => void;
}

/** Edits which source, such as a lookup column, is copied into which field. */
export function PairList({
  pairs,
  sources,
  getTargets,
  addLabel,
  onChange,
}: PairListProps): React.JSX.Element {
  const [isPicking, setIsPicking] = useState(false);
  const getFreeTargets = (source: string, ownPair?: Pair): Option[] =>
    getTargets(source).filter(({ value }) =>
      pairs.every(pair => pair === ownPair || pair.target !== value),
    );

  function addPair(source: string): void {
    const [target] = getFreeTargets(source);
    if (target) {
      onChange([...pairs, { source, target: target.value }]);
    }
  }

  return (
    <View style={controlStyles.list}>
      {pairs.map(pair => {
        const sourceLabel = sources.find(({ value }) => value === pair.source)?.label;
        const label = `Copy ${sourceLabel ? `“${sourceLabel}”` : 'a missing source'} to`;
        return (
          <View key={`${pair.source}/${pair.target}`}>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <ControlRow>
              <SelectField
                label={label}
                isLabelHidden
                options={getFreeTargets(pair.source, pair)}
                value={pair.target}
                onChange={target => onChange(pairs.map(p => (p === pair ? { ...p, target } : p)))}
                style={controlStyles.fill}
              />
              <IconButton
                icon="close"
                label={`Stop copying ${sourceLabel ?? 'the missing source'}`}
                color="muted"
                onPress={() => onChange(pairs.filter(other => other !== pair))}
              />
            </ControlRow>
          </View>
        );
      })}
      <Button variant="secondary" icon="add" label={addLabel} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <OptionPicker
          title={addLabel}
          options={sources.filter(
            ({ value }) =>
              pairs.every(pair => pair.source !== value) && getFreeTargets(value).length > 0,
          )}
          selectedValues={[]}
          emptyMessage="There is no suitable field left to copy to."
          onSelect={addPair}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
