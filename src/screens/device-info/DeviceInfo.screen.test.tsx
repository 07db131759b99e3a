import { screen } from '@testing-library/react-native';
import { importFiles, item, launchApp, tap, type } from '@test/app';
import { compareTwoConfigs, importDiagnosis } from '@test/flows';

test('it lists this phone’s model, system, screen, storage, memory and battery', async () => {
  await launchApp();
  await tap('Device Info');
  for (const value of ['iPhone 15', 'iOS 26.3', '1179 × 2556 px', '128 GB', '6.0 GB', '40%']) {
    expect(item(value)).toBeOnTheScreen();
  }
});

test('a sysdiagnose’s history fills the Battery tab’s chart', async () => {
  await importDiagnosis(await launchApp());
  await tap('Go back');
  expect(screen.getByRole('img', { name: /^Health chart, Jul \d+ to Sep \d+/ })).toBeOnTheScreen();
});

test('Compare can show the differences alone', async () => {
  await compareTwoConfigs(await launchApp());
  await tap(/^Differences/, 'radio');
  expect(screen.getByText('System version')).toBeOnTheScreen();
  expect(screen.queryByText('Model identifier')).toBeNull();
});

test('the sheet switches to another configuration', async () => {
  await compareTwoConfigs(await launchApp());
  await tap('Go back');
  await tap('Switch configuration');
  await tap(/iOS 26\.0\.1/, 'radio');
  expect(item('System version')).toHaveTextContent(/26\.0\.1/);
});

test('a renamed and shared configuration opens in another copy of the app', async () => {
  const seller = await launchApp();
  await importDiagnosis(seller);
  await tap(/iOS 18\.6\.2/);
  await tap('Rename');
  await type('Configuration name', 'For sale');
  await tap('Save');
  await tap('Share');
  await screen.unmount();

  await importFiles(await launchApp(), [{ name: 'shared.json', content: seller.shared[0].text }]);
  await tap('Device Info');
  await tap(/^For sale/);
  expect(item('Model identifier')).toHaveTextContent(/iPhone14,5/);
});
