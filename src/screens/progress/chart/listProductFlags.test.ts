import { describe, expect, it } from '@jest/globals';
import { getChartLayout, PLOT_INSET } from './chartLayout';
import { listProductFlags } from './listProductFlags';

const points = ['2027-01-04T09:00', '2027-02-01T09:00'].map((instant) => ({
  time: new Date(instant).getTime(),
  value: 40,
}));

describe('listProductFlags', () => {
  it('groups the products of one date, at the time of its analysis', () => {
    const starts = ['A', 'B'].map((name) => ({ date: '2027-01-04', name }));

    expect(listProductFlags(starts, points)).toEqual([
      { date: '2027-01-04', time: points[0].time, names: ['A', 'B'] },
    ]);
  });

  it('omits a product that started before the first analysis', () => {
    expect(listProductFlags([{ date: '2027-01-03', name: 'A' }], points)).toEqual([]);
  });

  it('extends the chart to a product that started after the last analysis', () => {
    const [flag] = listProductFlags([{ date: '2027-02-15', name: 'A' }], points);

    expect(getChartLayout(points, 300, [flag.time]).flagXs).toEqual([300 - PLOT_INSET]);
  });
});
