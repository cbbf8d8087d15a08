import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../support/fakeServices';
import {openScreen, pressControl} from './screenDriver';

const PARTNER_TILE = /^Your partner speaks/;

function searchFor(query: string) {
  fireEvent.changeText(
    screen.getByLabelText('Search languages or regions'),
    query,
  );
}

test('choosing an option returns to Home with it', async () => {
  await openScreen(PARTNER_TILE);
  searchFor('mexico');

  await pressControl('Spanish (Mexico)', 'radio');

  expect(
    screen.getByLabelText('Your partner speaks Spanish (Mexico)'),
  ).toBeOnTheScreen();
});

test('the regions of one language are listed under it', async () => {
  await openScreen(PARTNER_TILE);

  searchFor('spanish');

  expect(screen.getByText('2 regions')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test("the other side's option is disabled", async () => {
  await openScreen(PARTNER_TILE);

  searchFor('english');

  expect(
    screen.getByRole('radio', {name: 'English (US), Your language'}),
  ).toBeDisabled();
});

test('recent languages come first', async () => {
  await openScreen(PARTNER_TILE, {
    settings: {recentLanguages: ['ja-JP', 'ko-KR']},
  });

  const [first, second, third] = screen.getAllByRole('radio');

  expect(first).toBeChecked();
  expect(second).toHaveAccessibleName('Korean (South Korea)');
  expect(third).toHaveAccessibleName('Afrikaans (South Africa)');
});

test('an option names each of its limitations', async () => {
  const services = createFakeServices();
  services.server.languageSupport['th-TH'] = {canTranscribe: false};
  await openScreen(PARTNER_TILE, {}, services);

  searchFor('thai');

  expect(screen.getByRole('radio')).toHaveAccessibleName(
    'Thai (Thailand), Must be typed, Text only',
  );
});

test('a search without matches says so, and can be cleared', async () => {
  await openScreen(PARTNER_TILE);
  searchFor('klingon');
  expect(screen.getByText('No language found')).toBeOnTheScreen();

  await pressControl('Clear search');

  expect(screen.getByText('Albanian (Albania)')).toBeOnTheScreen();
});
