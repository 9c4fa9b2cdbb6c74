import { format } from 'date-fns/format';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { ListGroup, ListRow, ToggleRow } from '../../components/common/List';
import { usePendingAction } from '../../hooks/usePendingAction';
import { selectIsOffline } from '../../store/device/slice';
import { ChoiceSection } from './ChoiceSection';
import { selectDataAgeHours } from './dataAge';
import { setDataAge } from './thunks';

const AGE_OPTIONS = [
  { value: 0, label: 'Fresh' },
  { value: 3, label: '3 h' },
  { value: 30, label: '30 h' },
];

function BackgroundTaskRow({ backgroundTask }) {
  const [statusText, setStatusText] = useState('Prepares the summaries that are due');
  const [runTask, isRunning] = usePendingAction(async () => {
    await backgroundTask.runRefreshTask();
    setStatusText(`Finished at ${format(Date.now(), 'HH:mm:ss')}`);
  });
  return (
    <ListRow
      title="Background task"
      subtitle={statusText}
      control={<Button variant="secondary" label="Run" isBusy={isRunning} onPress={runTask} />}
    />
  );
}

export function DataControls({ services: { backgroundTask, network } }) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const ageHours = useSelector(selectDataAgeHours);
  return (
    <>
      <ChoiceSection
        title="Age of stored data"
        hint="An age also turns Offline on, so that no refresh replaces it."
        options={AGE_OPTIONS}
        value={ageHours}
        onChange={(value) => dispatch(setDataAge(value))}
      />
      <ListGroup>
        <ToggleRow
          title="Offline"
          subtitle="Requests and purchases fail"
          isOn={isOffline}
          onChange={network.setIsForcedOffline}
        />
        <BackgroundTaskRow backgroundTask={backgroundTask} />
      </ListGroup>
    </>
  );
}
