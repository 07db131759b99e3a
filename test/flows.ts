import { screen } from '@testing-library/react-native';
import { importFiles, openTab, tap } from './app';
import { sample } from './phone';

export async function startSession() {
  await openTab('Charging');
  await tap('Start Session');
}

export async function startManualTest() {
  await openTab('Tests');
  await tap('Start Manual Test');
  await tap('I understand');
  await screen.findByRole('heading', { name: 'Display' });
}

export async function passItems(count) {
  for (let done = 0; done < count; done++) await tap('Pass');
}

export async function importDiagnosis(phone) {
  await tap('Device Info');
  await importFiles(phone, [sample('bundles/sysdiagnose-before.tar.gz')], 'Import Diagnosis');
  await tap(/Add it as a new device/);
}

export async function compareTwoConfigs(phone) {
  await importDiagnosis(phone);
  await importFiles(phone, [sample('bundles/sysdiagnose-after.zip')], 'Import Diagnosis');
  await tap('Yes, it was replaced');
  await tap(/iOS 18\.6\.2/);
  await tap('Compare');
  await tap(/iOS 26\.0\.1/, 'radio');
}
