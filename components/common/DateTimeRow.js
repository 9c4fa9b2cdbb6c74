import { useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { ListRow } from './List';
import { useNativeComponents } from '../../contexts/NativeComponentsContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { formatFullDate } from '../../locales/formatter';
import { selectUses24HourClock } from '../../store/device/slice';

/** A list row that edits `timeMs`. `mode` is 'date' or 'time'. */
export function DateTimeRow({ title, mode, timeMs, minTimeMs, onChange }) {
  const { DateTimePicker } = useNativeComponents();
  const { colors, isDark } = useTheme();
  const formatter = useFormatter();
  const uses24HourClock = useSelector(selectUses24HourClock);
  // The element is stored because new props would reset the open Android dialog to `timeMs`.
  const [dialog, setDialog] = useState(null);

  function handleValueChange(event, date) {
    setDialog(null);
    onChange(date.getTime());
  }

  const picker = (
    <DateTimePicker
      accessibilityLabel={title}
      mode={mode}
      value={new Date(timeMs)}
      minimumDate={minTimeMs && new Date(minTimeMs)}
      is24Hour={uses24HourClock}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={handleValueChange}
      onDismiss={() => setDialog(null)}
    />
  );

  // The picker is an inline control on iOS. On Android it opens a dialog as soon as it mounts.
  if (Platform.OS !== 'android') return <ListRow title={title} accessory={picker} />;
  const value = mode === 'date' ? formatFullDate(timeMs) : formatter.formatTime(timeMs);
  return (
    <>
      <ListRow title={title} value={value} onPress={() => setDialog(picker)} />
      {dialog}
    </>
  );
}
