import { createPhone } from '@test/phone';
import { NOTHING_READ, withValues } from './history';
import { watchMonitor } from './watch.service';

test('stopping leaves no timer, even while a source hangs', async () => {
  const { ports, faults } = createPhone();
  faults.CPU = 'hangs';
  const stop = watchMonitor(ports, () => {});
  await jest.advanceTimersByTimeAsync(2500);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a sparkline keeps two minutes, however long the screen is open', async () => {
  let state = NOTHING_READ;
  const stop = watchMonitor(
    createPhone().ports,
    (fresh) => (state = withValues(state, fresh, jest.now())),
  );
  await jest.advanceTimersByTimeAsync(600_000);
  stop();
  expect(state.trails.cpu).toHaveLength(60);
});
