import { beforeEach, expect, it, jest } from '@jest/globals';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { deviceCalendar } from './calendar';

const EVENT = {
  title: 'Consulta com Dra. Helena',
  startsAt: '2027-03-10T21:30:00-03:00',
  endsAt: '2027-03-11T01:00:00Z',
  location: 'Derby, Recife, PE',
  notes: 'Para remarcar ou cancelar, abra o Viço.',
};

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

it('opens the editor with the event, and its instants as dates', async () => {
  await deviceCalendar.openEventEditor(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: EVENT.title,
    startDate: new Date('2027-03-11T00:30:00Z'),
    endDate: new Date('2027-03-11T01:00:00Z'),
    location: EVENT.location,
    notes: EVENT.notes,
  });
});

it.each([
  ['16.7', Platform.OS === 'ios' ? 1 : 0],
  ['17.0', 0],
  ['26.1', 0],
])('on system version %s, requests the permission %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await deviceCalendar.openEventEditor(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
