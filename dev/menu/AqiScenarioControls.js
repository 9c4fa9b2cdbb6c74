import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { HOUR_MS } from '../../constants/time';
import { refreshPlan } from '../../store/plan/thunks';
import { ChoiceSection } from './ChoiceSection';

const SCENARIO_OPTIONS = [
  { value: 'ordinary', label: 'Usual' },
  { value: 'clean', label: 'Clean' },
  { value: 'ozone', label: 'Ozone' },
  { value: 'smoke', label: 'Smoke' },
  { value: 'gaps', label: 'Gaps' },
];

const ONSET_OPTIONS = [
  { value: 1, label: 'Arriving' },
  { value: -11, label: 'At its worst' },
  { value: -20, label: 'Clearing' },
];

export function AqiScenarioControls({ services: { aqiScenario } }) {
  const dispatch = useDispatch();
  const [selection, setSelection] = useState(
    aqiScenario.getScenario() ?? { name: 'ordinary', onsetHours: 1 },
  );

  function changeSelection(changes) {
    const { name, onsetHours } = { ...selection, ...changes };
    setSelection({ name, onsetHours });
    aqiScenario.setScenario({ name, onsetHours, onsetMs: Date.now() + onsetHours * HOUR_MS });
    dispatch(refreshPlan());
  }

  return (
    <>
      <ChoiceSection
        title="Simulated air"
        options={SCENARIO_OPTIONS}
        value={selection.name}
        onChange={(name) => changeSelection({ name })}
      />
      {selection.name === 'smoke' && (
        <ChoiceSection
          title="Smoke stage"
          options={ONSET_OPTIONS}
          value={selection.onsetHours}
          onChange={(onsetHours) => changeSelection({ onsetHours })}
        />
      )}
    </>
  );
}
