import { parsePlaceName } from '../../domain/placeName';

test.each([
  ['  Parque \t\n Rodó\u0000', 'Parque Rodó'],
  ['Rodo\u0301', 'Rodó'],
  ['🏃‍♀️ <A> & {{name}}', '🏃‍♀️ <A> & {{name}}'],
])('parsePlaceName normalizes %j to %j', (text, name) => {
  expect(parsePlaceName(text)).toEqual({ name, error: null });
});

test.each([
  ['no characters', 'empty', ''],
  ['white space', 'empty', ' \n\u00a0'],
  ['zero-width characters', 'empty', '\u200b \u200e'],
  ['60 letters', null, 'a'.repeat(60)],
  ['60 emoji', null, '🌳'.repeat(60)],
  ['61 letters', 'tooLong', 'a'.repeat(61)],
])('the error for a name of %s is %s', (title, expected, text) => {
  expect(parsePlaceName(text).error).toBe(expected);
});
