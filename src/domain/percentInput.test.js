import { extractDirection, parsePercentChange } from './percentInput';

describe('parsePercentChange', () => {
  it.each([
    ['decrease', '5', -5],
    ['increase', '100', 100],
    ['decrease', ' 7 % ', -7],
    ['decrease', '１２．５％', -12.5],
    ['decrease', '2。5', -2.5],
    ['increase', '2,75', 2.75],
    ['increase', '.5', 0.5],
    ['increase', '2.', 2],
  ])('reads a %s of "%s" as %d', (direction, text, percent) => {
    expect(parsePercentChange({ direction, text })).toEqual({ percent });
  });

  it.each([
    ['decrease', '', 'required'],
    ['decrease', '0.0', 'required'],
    ['decrease', 'ten', 'invalid'],
    ['decrease', '1e1', 'invalid'],
    ['increase', '1,000', 'invalid'],
    ['decrease', '100', 'decreaseTooLarge'],
    ['increase', '100.01', 'increaseTooLarge'],
  ])('rejects a %s of "%s" as %s', (direction, text, error) => {
    expect(parsePercentChange({ direction, text })).toEqual({ error });
  });
});

describe('extractDirection', () => {
  it.each([
    ['-5', 'increase', 'decrease'],
    ['− 5', 'decrease', 'decrease'],
    ['＋5', 'decrease', 'increase'],
    ['5', 'increase', 'increase'],
  ])('reads "%s" during a %s as a %s of 5', (text, currentDirection, direction) => {
    expect(extractDirection(text, currentDirection)).toEqual({ direction, text: '5' });
  });
});
