import { applyKey } from '@/ui/keypad/applyKey';

/** Starts with the whole text selected, as when a field takes focus. */
function pressKeys(text, keys) {
  return keys.split(' ').reduce(applyKey, { text, start: 0, end: text.length }).text;
}

test.each([
  ['', '1 2 . 5 sign', '-12.5'],
  ['', 'sign 1 sign 2', '12'],
  ['12.5', 'sign', '-12.5'],
  ['999', '1 2', '12'],
  ['', '1 2 backspace backspace backspace 3', '3'],
  ['', '4 5 symbol 3 0 symbol 1 5 symbol', '45°30\'15"'],
  ['', 'NE 4 5 . 3', 'N45.3E'],
  ['', '4 5 NE SW', 'S45W'],
  ['', '1 lengthUnit lengthUnit 0', '10ft'],
  ['2ac', 'areaUnit', '2'],
  ['12', 'clear', ''],
])('"%s" then %s gives "%s"', (text, keys, expectedText) => {
  expect(pressKeys(text, keys)).toBe(expectedText);
});
