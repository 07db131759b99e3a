import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time';
import { happen, item, launchApp, openTab, tap } from '@test/app';
import { createPhone, withThreeCopies } from '@test/phone';

const phoneWithCopies = (options) => withThreeCopies(createPhone(options));

async function scan(phone = phoneWithCopies()) {
  await launchApp(phone);
  await openTab('Storage');
  await tap('Scan');
  await screen.findByRole('button', { name: 'Scan again' });
  return phone;
}

async function deleteAllCopies() {
  await tap('Select all');
  await tap('Delete');
}

const leftIn = (phone) => [...phone.ports.media.items.keys()];

test('before any scan, the capacity shows and the categories say that they are not measured', async () => {
  await launchApp();
  await openTab('Storage');
  expect(await screen.findByText('used of 128 GB')).toBeOnTheScreen();
  expect(item('Photos')).toHaveTextContent(/Not measured/);
});

test('one snapshot is kept for each day that the app is opened', async () => {
  const phone = await launchApp();
  for (const laterMs of [0, DAY_MS, 0]) {
    phone.ports.clock.setBy(laterMs);
    await happen(() => phone.ports.system.setInFront(true));
  }
  expect(await phone.rows('storageSnapshot')).toHaveLength(2);
});

test('the space to be freed leaves the keeper out', async () => {
  await scan();
  expect(screen.getByText('Up to 8.0 MB can be freed')).toBeOnTheScreen();
});

test('limited access is stated', async () => {
  const phone = phoneWithCopies();
  phone.ports.media.settings.access = 'limited';
  await scan(phone);
  expect(screen.getByText(/only the photos that you chose/)).toBeOnTheScreen();
});

test('Select all and Delete remove the copies and keep the keeper', async () => {
  const phone = await scan();
  await tap(/Duplicate photos/);
  await deleteAllCopies();
  expect(screen.getByText('2 items deleted · 8.0 MB')).toBeOnTheScreen();
  expect(leftIn(phone)).toEqual(['a']);
});

describe('when the copies are large photos too', () => {
  function phoneWithLargeCopies() {
    const phone = phoneWithCopies();
    for (const photo of phone.ports.media.items.values()) photo.bytes = 20e6;
    return phone;
  }

  test('Select all spares the keeper after its copies are gone', async () => {
    await scan(phoneWithLargeCopies());
    await tap(/Duplicate photos/);
    await deleteAllCopies();
    await tap('Done');
    await tap('Go back');
    await tap(/Large photos/);
    await tap('Select all');
    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });

  test('Select all waits until the scan has found the groups', async () => {
    const phone = await launchApp(phoneWithLargeCopies());
    phone.faults['Photo decoding'] = 'hangs';
    await openTab('Storage');
    await tap('Scan');
    await tap(/Large photos/);
    expect(screen.getByRole('button', { name: 'Select all' })).toBeDisabled();
  });
});

test('the user can choose another keeper', async () => {
  const phone = await scan();
  await tap(/Duplicate photos/);
  await tap(/^View c\.jpg/);
  await tap('Make keeper');
  await deleteAllCopies();
  expect(leftIn(phone)).toEqual(['c']);
});

test('a cancelled confirmation changes nothing', async () => {
  const phone = await scan();
  phone.host.confirmDelete.mockResolvedValue(false);
  await tap(/Duplicate photos/);
  await deleteAllCopies();
  expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
  expect(leftIn(phone)).toHaveLength(3);
});

test('on Android it says that deleting is permanent before the system asks', async () => {
  const phone = await scan(phoneWithCopies({ system: 'android' }));
  await tap(/Duplicate photos/);
  await deleteAllCopies();
  expect(screen.getByText('Delete 2 items for good?')).toBeOnTheScreen();
  expect(phone.host.confirmDelete).not.toHaveBeenCalled();
});
