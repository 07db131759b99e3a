import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { createPhone } from './phone';

/** Starts the whole app on a stand-in phone. */
export async function launchApp(phone = createPhone()) {
  await render(<App ports={phone.ports} />);
  await pass(100);
  return phone;
}

/** A force-quit, then a new app over the same stored data. Nothing in flight gets to finish. */
export async function relaunch({ sql, ports }) {
  await screen.unmount();
  jest.clearAllTimers();
  return launchApp(createPhone({ system: ports.phone.system, sql, keyValue: ports.keyValue }));
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Something happens to the phone, such as being unplugged. */
export async function happen(event) {
  await act(async () => void event());
  await pass(100);
}

/** Taps the last control of that name, which is the one on top when a sheet is open. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1));
  await pass(100);
}

export const openTab = (name) => tap(name, 'tab');

export const type = (label, text) => userEvent.paste(screen.getByLabelText(label), text);

/** A row, tile or figure, found by any of its words. */
export const item = (name) => screen.getByRole('listitem', { name: new RegExp(name) });

export async function importFiles(phone, files, button = 'Import') {
  phone.host.pickFiles.mockResolvedValueOnce(files);
  await tap(button);
}
