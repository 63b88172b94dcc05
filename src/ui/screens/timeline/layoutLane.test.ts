import { HOUR_MS, MINUTE_MS } from '../../../../test/support/factories';
import { layoutLane } from './layoutLane';

// At 60 pt an hour, a minute is 1 pt. Minute 600 is at the top, and minute 0 at offset 600.
const HOUR_HEIGHT = 60;
const VISIBLE_RANGE = { startMs: 0, endMs: 10 * HOUR_MS };

/** Each range is [startMinute, endMinute], newest first. */
function layoutMinuteRanges(...ranges) {
  const segments = ranges.map(([startMinute, endMinute]) => ({
    startMs: startMinute * MINUTE_MS,
    endMs: endMinute * MINUTE_MS,
  }));
  return layoutLane(segments, VISIBLE_RANGE, HOUR_HEIGHT);
}

test('a bar has its end at the top and its start at the bottom', () => {
  const [{ bar }] = layoutMinuteRanges([120, 240]);

  expect(bar).toEqual({ top: 360, bottom: 480 });
});

test('a 2-minute bar is 5 pt tall', () => {
  const [{ bar }] = layoutMinuteRanges([298, 300]);

  expect(bar).toEqual({ top: 300, bottom: 305 });
});

test('a 2-minute bar at the start of the day stays inside the day', () => {
  const [{ bar }] = layoutMinuteRanges([0, 2]);

  expect(bar).toEqual({ top: 595, bottom: 600 });
});

test('a touch area extends 22 pt from its bar', () => {
  const [{ touchArea }] = layoutMinuteRanges([120, 240]);

  expect(touchArea).toEqual({ top: 338, bottom: 502 });
});

test('the touch areas of close bars meet halfway between them', () => {
  const [newer, older] = layoutMinuteRanges([300, 360], [240, 270]);

  expect(newer.touchArea.bottom).toBe(315);
  expect(older.touchArea.top).toBe(315);
});

test('a touch area ends at the edges of the day', () => {
  const [{ touchArea }] = layoutMinuteRanges([10, 590]);

  expect(touchArea).toEqual({ top: 0, bottom: 600 });
});
