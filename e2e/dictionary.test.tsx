import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { findStoredSession, launchWithGuest, openTab, press } from '@/dev/testing/app-driver';
import { createTestServices } from '@/dev/testing/test-services';

async function openDictionary() {
  const services = createTestServices();
  services.setOnline(false);
  await launchWithGuest({}, services);
  await openTab('Dictionary');
  return services;
}

async function search(text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search the dictionary'), text));
}

async function openWord(hanzi: string) {
  const services = await openDictionary();
  await search(hanzi);
  await press(new RegExp(`^${hanzi},`));
  return services;
}

function expectWordScreen(hanzi: string): void {
  expect(screen.getByRole('button', { name: `Play ${hanzi}` })).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

test.each(['nihao', 'hello'])('acceptance 6: searching "%s" lists 你好', async (query) => {
  await openDictionary();

  await search(query);

  expect(await screen.findByRole('button', { name: /^你好,/ })).toBeOnTheScreen();
});

test('acceptance 7: "Practice this word" opens a session with that word', async () => {
  const services = await openWord('你好');

  await press('Practice this word');

  expect(await screen.findByText('New word')).toBeOnTheScreen();
  expect((await findStoredSession(services)).items[0]).toEqual({
    kind: 'word-introduction',
    wordId: '你好-ni3hao3',
  });
});

test('offers all levels when the filter hides the match', async () => {
  await openDictionary();
  fireEvent.press(within(screen.getByLabelText('Level filter')).getByRole('button', { name: 'HSK 1' }));
  await search('environment');

  await press('Show all levels');

  expect(await screen.findByRole('button', { name: /^环境,/ })).toBeOnTheScreen();
});

test('goes back through words and grammar in the order of the visit', async () => {
  await openWord('你好');
  await press(/^你们,/);
  await press(/plural 们/);
  await press(/^大家,/);
  expectWordScreen('大家');

  await press('Back');
  expect(screen.getByRole('button', { name: 'Practice this pattern' })).toBeOnTheScreen();
  await press('Back');
  expectWordScreen('你们');
  await press('Back');
  expectWordScreen('你好');
  await press('Back');
  expect(screen.getByLabelText('Search the dictionary')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('returns to the previous word with the back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openWord('你好');
    await press(/^你们,/);

    // Android calls the newest listener first.
    await act(async () => addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expectWordScreen('你好');
  });
}

test('starts tracing a character offline', async () => {
  await openWord('你好');
  await press(/^Stroke order/);
  await press('好', 'radio');
  await screen.findByText('6 strokes');

  await press('Trace');

  expect(screen.getByText('Stroke 1 of 6')).toBeOnTheScreen();
});

test('starts the practice of a grammar point', async () => {
  const services = await openDictionary();
  await press('Grammar', 'tab');
  await search('suiran');
  await press(/虽然.*HSK 2$/);

  await press('Practice this pattern');

  expect((await findStoredSession(services)).mode.kind).toBe('grammar');
});

describe('a Chinese word in English text', () => {
  beforeEach(async () => {
    await openDictionary();
    await press('Grammar', 'tab');
    await search('suiran');
    await press(/虽然.*HSK 2$/);
  });

  test('has no line break opportunity, and opens its lookup', async () => {
    const [word] = screen.getAllByText('虽\u2060然');

    await act(async () => word && fireEvent.press(word));

    expect(await screen.findByText('Look up')).toBeOnTheScreen();
  });

  test('has no word joiner in any accessibility label', () => {
    expect(screen.queryAllByLabelText(/\u2060/)).toEqual([]);
    expect(screen.getByLabelText(/^虽然 admits a fact/)).toBeOnTheScreen();
  });
});
