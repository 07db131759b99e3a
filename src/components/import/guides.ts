export interface GuideStep {
  title: string;
  text: string;
  /** What to tap, in order. */
  path: string[];
}

const ANALYTICS_PAGE = ['Settings', 'Privacy & Security', 'Analytics & Improvements'];

export const ANALYTICS_GUIDE: GuideStep[] = [
  {
    title: 'Turn on analytics',
    text: 'Your iPhone then writes its battery’s wear to a daily log. If this was off, the first log takes about a day.',
    path: [...ANALYTICS_PAGE, 'Share iPhone Analytics'],
  },
  {
    title: 'Open the newest log',
    text: 'Pick the last name that starts with “Analytics-” and a date. Names with “Census” or “session” hold no battery data.',
    path: ['Analytics & Improvements', 'Analytics Data', 'Analytics-…ips.ca.synced'],
  },
  {
    title: 'Share it to Cellgauge',
    text: 'Or save it to Files and tap Import below. Only the battery figures are kept, and nothing leaves this phone.',
    path: ['Share', 'Open in Cellgauge'],
  },
];

export const SYSDIAGNOSE_GUIDE: GuideStep[] = [
  {
    title: 'Start a sysdiagnose',
    text: 'Press both volume buttons and the side button for one second, until the phone vibrates. A longer press opens the SOS screen.',
    path: ['Volume up + Volume down + Side'],
  },
  {
    title: 'Wait up to 10 minutes',
    text: 'It is ready once its name no longer starts with “IN_PROGRESS”.',
    path: [...ANALYTICS_PAGE, 'Analytics Data', 'sysdiagnose_…'],
  },
  {
    title: 'Save it and import it',
    text: 'Serial numbers, accounts and network names are never kept.',
    path: ['Share', 'Save to Files'],
  },
];

export const BUG_REPORT_GUIDE: GuideStep[] = [
  {
    title: 'Turn on developer options',
    text: 'Tap Build number seven times. On a Samsung you can dial *#9900# instead, and on a Xiaomi *#*#284#*#*.',
    path: ['Settings', 'About phone', 'Build number'],
  },
  {
    title: 'Take a bug report',
    text: 'It takes a few minutes. One made late in the day, before charging, shows the most about drain.',
    path: ['Settings', 'Developer options', 'Bug report'],
  },
  {
    title: 'Share it to Cellgauge',
    text: 'Or save it and import it here. Serial numbers, accounts and network names are never kept.',
    path: ['Bug report notification', 'Share', 'Cellgauge'],
  },
];
