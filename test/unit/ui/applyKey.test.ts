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
  ['12', 'add 3', '12 + 3'],
  ['12', 'add backspace 3', '123'],
  ['', '2 multiply 3 sign', '2 × -3'],
  ['', '2 add 3 bracket multiply 4', '(2 + 3) × 4'],
  ['', '8 divide bracket 3 subtract 1 bracket', '8 ÷ (3 − 1)'],
  ['', '1 lengthUnit lengthUnit add 2 lengthUnit', '1ft + 2m'],
  ['', 'NE 4 5 add 9 symbol 5 symbol', "N45E + 9°5'"],
  ['', '2 4 feetInches 6 feetInches 1 fraction 2 add 3 feetInches feetInches', `24' 6 1/2" + 3"`],
  ['', '3 fraction 8', '3/8"'],
])('"%s" then %s gives "%s"', (text, keys, expectedText) => {
  expect(pressKeys(text, keys)).toBe(expectedText);
});
