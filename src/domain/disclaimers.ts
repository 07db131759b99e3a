export const NOT_AVAILABLE = 'Not available';

export const DISCLAIMERS = {
  charging:
    'Charging results are estimates from the system’s data and sampled levels. They are for observation and comparison, not the charger’s real output or rated power.',
  runtime:
    'Runtime is an estimated range, not a countdown, and about one day in three falls outside it. Brightness, network, temperature, signal and the app in front all change real life.',
  selfCheck:
    'Results are a self-check reference only. They are not an official or professional verdict, do not replace a teardown, and may miss faults.',
  privacy:
    'Cellgauge collects no data and works offline. Nothing leaves this phone unless you share it.',
};
