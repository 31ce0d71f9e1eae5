import { describe, expect, it } from '@jest/globals';
import { findNearestIndex, getChartLayout, getTimeLabels } from './chartLayout';

const WIDTH = 320;

function createPoints(localTimes: string[], values: number[] = []) {
  return localTimes.map((time, index) => ({
    time: new Date(time).getTime(),
    value: values[index] ?? 40,
  }));
}

describe('getChartLayout', () => {
  it('spaces points by elapsed time, not by index', () => {
    const points = createPoints(['2027-01-01T08:00', '2027-01-02T08:00', '2027-01-11T08:00']);

    const { markers } = getChartLayout(points, WIDTH);

    expect(markers.map(({ x }) => x)).toEqual([10, 40, 310]);
  });

  it('starts a segment at a new model version, and leaves a clinic out of every segment', () => {
    const points = [
      { time: 1, value: 10, modelVersion: '2' },
      { time: 2, value: 20, modelVersion: null, isFromClinic: true },
      { time: 3, value: 30, modelVersion: '2' },
      { time: 4, value: 40, modelVersion: '3' },
    ];

    const { segments } = getChartLayout(points, WIDTH);

    expect(segments).toMatchObject([[{ value: 10 }, { value: 30 }], [{ value: 40 }]]);
  });

  it('extends the axis to the top of a range', () => {
    const { markers, ticks } = getChartLayout(
      [{ time: 1, value: 40, range: { low: 25, high: 75 } }],
      WIDTH,
    );

    expect(ticks.at(-1)).toEqual({ value: 75, y: markers[0]?.highY });
  });

  it('centres a single point', () => {
    const { markers } = getChartLayout(createPoints(['2027-01-01T08:00']), WIDTH);

    expect(markers[0]?.x).toBe(WIDTH / 2);
  });

  it('positions a value on its axis tick', () => {
    const { markers, ticks } = getChartLayout(createPoints(['2027-01-01T08:00'], [25]), WIDTH);

    expect(ticks).toContainEqual({ value: 25, y: markers[0]?.y });
  });

  it.each([
    [0, [0, 25, 50]],
    [51, [0, 25, 50, 75]],
    [100, [0, 25, 50, 75, 100]],
  ])('for a maximum of %i returns the axis ticks %j', (value, expectedTicks) => {
    const { ticks } = getChartLayout(createPoints(['2027-01-01T08:00'], [value]), WIDTH);

    expect(ticks.map((tick) => tick.value)).toEqual(expectedTicks);
  });
});

describe('getTimeLabels', () => {
  it.each([
    ['one point', ['2027-01-10T08:00'], ['10 jan']],
    ['one minute', ['2027-01-10T08:00:10', '2027-01-10T08:00:40'], ['08:00']],
    ['one day', ['2027-01-10T08:00', '2027-01-10T22:30'], ['08:00', '22:30']],
    ['two days', ['2027-01-09T23:00', '2027-01-10T01:00'], ['9 jan', '10 jan']],
    ['weeks', ['2026-12-21T08:00', '2027-01-10T08:00'], ['21 dez', '31 dez', '10 jan']],
    ['years', ['2025-01-10T08:00', '2027-01-10T08:00'], ['jan 2025', 'jan 2026', 'jan 2027']],
  ])('labels a span of %s', (_span, times, expectedLabels) => {
    expect(getTimeLabels(createPoints(times))).toEqual(expectedLabels);
  });
});

describe('findNearestIndex', () => {
  it('prefers the point that is nearest in time', () => {
    const markers = [
      { x: 10, y: 150 },
      { x: 60, y: 20 },
    ];

    expect(findNearestIndex(markers, { x: 55, y: 150 })).toBe(1);
  });

  it('separates simultaneous points by height', () => {
    const markers = [
      { x: 60, y: 20 },
      { x: 60, y: 90 },
    ];

    expect(findNearestIndex(markers, { x: 60, y: 80 })).toBe(1);
  });
});
