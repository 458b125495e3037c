import { acceptPress } from '@/ui/doubleTap';

test.each([
  ['a key', { pointerType: '', detail: 0, pageX: 0, pageY: 0 }, true],
  ['a screen reader', {}, true],
  ['a single click', { pointerType: 'mouse', detail: 1, pageX: 90, pageY: 700 }, true],
  ['a touch', { pointerType: 'touch', detail: 1, pageX: 200, pageY: 800 }, false],
])('pressing a second control 50 ms later with %s', (_source, values, expectedAcceptance) => {
  const buildEvent = (timeStamp) => ({ nativeEvent: { ...values, timeStamp } });
  expect(acceptPress('New', buildEvent(1000))).toBe(true);
  expect(acceptPress('Curve', buildEvent(1050))).toBe(expectedAcceptance);
});
