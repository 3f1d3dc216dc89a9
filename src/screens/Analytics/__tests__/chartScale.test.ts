import {calculateAxisValues} from '../chartScale';

it.each([
  [
    [0, 0],
    [2, 1, 0],
  ],
  [
    [2800, 11200],
    [12000, 6000, 0],
  ],
  [
    [300, -500],
    [500, 0, -500],
  ],
])('gives values %j the axis %j', (values, expectedAxis) => {
  expect(calculateAxisValues(values)).toEqual(expectedAxis);
});
