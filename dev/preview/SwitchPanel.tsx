import { useStore } from 'zustand';
import type { Switches, SwitchStore } from '../standIns/switches';

const CHECKBOXES = [
  { name: 'isAirplaneMode', label: 'Airplane' },
  { name: 'isCameraDenied', label: 'No camera' },
  { name: 'isStorageFull', label: 'Disk full' },
] as const;

export function SwitchPanel({ switches }: { switches: SwitchStore }): React.JSX.Element {
  const state = useStore(switches);
  return (
    <>
      {CHECKBOXES.map(({ name, label }) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={state[name]}
            onChange={event => switches.setState({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <select
        aria-label="Simulated GPS"
        value={state.location}
        onChange={event =>
          switches.setState({ location: event.target.value as Switches['location'] })
        }
      >
        <option value="granted">GPS granted</option>
        <option value="denied">GPS denied</option>
        <option value="silent">GPS silent</option>
      </select>
    </>
  );
}
