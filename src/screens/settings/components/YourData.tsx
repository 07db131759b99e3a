import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Sheet from 'lucide-react-native/icons/sheet';
import { Group } from '@/components/Group';
import { usePickAndImport } from '@/components/import/ImportAction';
import { Row } from '@/components/Row';
import { useShareBackupMutation, useShareRecordsCsvMutation } from '@/state/data.api';
import { useFormat } from '@/state/hooks';

export function YourData() {
  const { units } = useFormat();
  const pickAndImport = usePickAndImport();
  const [shareBackup, { isLoading }] = useShareBackupMutation();
  const [shareRecordsCsv] = useShareRecordsCsvMutation();

  return (
    <Group
      caption="Your data"
      footnote="Cellgauge is left out of the phone’s cloud backup. Make one here before you change phones."
    >
      <Row
        icon={DatabaseBackup}
        title="Back up everything"
        description={isLoading ? 'Preparing…' : 'One file, through the share sheet'}
        onPress={isLoading ? undefined : () => shareBackup(units)}
      />
      <Row
        icon={ArchiveRestore}
        title="Restore a backup"
        description="Adds only what is missing here"
        onPress={pickAndImport}
      />
      <Row
        icon={Sheet}
        title="Export battery records"
        description="As CSV, for a spreadsheet"
        onPress={shareRecordsCsv}
      />
    </Group>
  );
}
