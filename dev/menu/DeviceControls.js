import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectDeviceType,
  selectPermissions,
  selectUses24HourClock,
} from '../../store/device/slice';
import { ChoiceSection } from './ChoiceSection';
import { setDeviceType, setPermission, setReplaySpeed, setUses24HourClock } from './thunks';

const DEVICE_TYPE_OPTIONS = [
  { value: 'phone', label: 'Phone' },
  { value: 'tablet', label: 'Tablet' },
  { value: 'desktop', label: 'Desktop' },
];
const CLOCK_OPTIONS = [
  { value: true, label: '24 h' },
  { value: false, label: '12 h' },
];
const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
];
const REPLAY_OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 1, label: '1×' },
  { value: 10, label: '10×' },
  { value: 60, label: '60×' },
];

function PermissionChoice({ title, serviceName }) {
  const dispatch = useDispatch();
  const permissions = useSelector(selectPermissions);
  return (
    <ChoiceSection
      title={title}
      options={PERMISSION_OPTIONS}
      value={permissions[serviceName]}
      onChange={(permission) => dispatch(setPermission(serviceName, permission))}
    />
  );
}

export function DeviceControls({ services: { health, location } }) {
  const dispatch = useDispatch();
  const deviceType = useSelector(selectDeviceType);
  const uses24HourClock = useSelector(selectUses24HourClock);
  const [speedFactor, setSpeedFactor] = useState(location.getReplaySpeedFactor);

  function changeReplaySpeed(value) {
    dispatch(setReplaySpeed(value));
    setSpeedFactor(value);
  }

  return (
    <>
      <ChoiceSection
        title="Device type"
        options={DEVICE_TYPE_OPTIONS}
        value={deviceType}
        onChange={(value) => dispatch(setDeviceType(value))}
      />
      <ChoiceSection
        title="Clock"
        options={CLOCK_OPTIONS}
        value={uses24HourClock}
        onChange={(value) => dispatch(setUses24HourClock(value))}
      />
      {/* The system owns the permission of a real adapter. */}
      {health.setPermission && <PermissionChoice title="Health permission" serviceName="health" />}
      {location.setPermission && (
        <PermissionChoice title="Location permission" serviceName="location" />
      )}
      <ChoiceSection
        title="Location replay"
        hint="Follows the route of a guided walk, at a multiple of walking speed. A walk needs the location permission."
        options={REPLAY_OPTIONS}
        value={speedFactor}
        onChange={changeReplaySpeed}
      />
    </>
  );
}
