import { deviceReminders } from './device-reminders';

const mockSystem = { isGranted: true, calls: [] as string[], scheduled: [] as unknown[] };

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ granted: mockSystem.isGranted }),
  requestPermissionsAsync: async () => ({ granted: mockSystem.calls.push('prompt') > 0 }),
  setNotificationChannelAsync: async () => mockSystem.calls.push('channel'),
  cancelAllScheduledNotificationsAsync: async () => mockSystem.scheduled.splice(0),
  scheduleNotificationAsync: async (request: unknown) => mockSystem.scheduled.push(request),
}));

const TIME = new Date('2027-01-11T19:00:00');

function createReminder(title: string) {
  return { time: TIME, title, body: '' };
}

beforeEach(() => Object.assign(mockSystem, { isGranted: true, calls: [], scheduled: [] }));

test('creates the Android channel before the prompt', async () => {
  await deviceReminders.requestPermission();

  expect(mockSystem.calls).toEqual(['channel', 'prompt']);
});

test('keeps only the later of two overlapping schedules', async () => {
  await Promise.all([
    deviceReminders.schedule([createReminder('old')]),
    deviceReminders.schedule([createReminder('new')]),
  ]);

  expect(mockSystem.scheduled).toMatchObject([
    { content: { title: 'new' }, trigger: { type: 'date', date: TIME, channelId: 'daily-reminder' } },
  ]);
});

test('neither prompts nor schedules without permission', async () => {
  mockSystem.isGranted = false;

  await deviceReminders.schedule([createReminder('new')]);

  expect(mockSystem).toMatchObject({ calls: [], scheduled: [] });
});
