import { format, isValid, parse } from 'date-fns';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
};

/** A browser input that takes the app's props of @react-native-community/datetimepicker. */
export function FakeDateTimePicker({ value, mode, minimumDate, ...props }) {
  const { type, pattern } = INPUT_BY_MODE[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, value);
    if (!isValid(date)) return;
    if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
    props.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  }

  return (
    <input
      type={type}
      value={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      aria-label={props.accessibilityLabel}
      onChange={handleChange}
      style={{ ...inputStyle, colorScheme: props.themeVariant }}
    />
  );
}

const inputStyle = {
  minHeight: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 8,
  background: '#7878802e',
  font: '17px Pretendard-Regular, system-ui',
};
