import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Action } from '@/components/Action';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { Explainer } from '@/components/Explainer';
import { Page } from '@/components/Page';
import type { DatabaseFile } from '@/ports/sql';

const PROBLEMS = {
  newer: {
    title: 'Your data is from a newer Cellgauge',
    text: 'Nothing was changed or deleted. Update the app, and your data will open again.',
  },
  damaged: {
    title: 'Your data could not be opened',
    text: 'The database is damaged, or the phone is full. Nothing was deleted. Free some space and try again, or start afresh and restore a backup in Settings.',
  },
};

interface RecoveryScreenProps {
  problem: keyof typeof PROBLEMS;
  file: DatabaseFile;
  onRetry(): void;
}

/** Stands in place of the app when the database cannot be used. */
export function RecoveryScreen({ problem, file, onRetry }: RecoveryScreenProps) {
  const { top } = useSafeAreaInsets();
  const [isAsking, setIsAsking] = useState(false);
  const tellFailure = () =>
    Toast.show({ type: 'error', text1: 'That did not work. Is the phone full?' });

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <Page>
        <Explainer icon={DatabaseZap} {...PROBLEMS[problem]}>
          <Action label="Try again" tone="main" onPress={onRetry} />
          <Action
            label="Save a copy of the database"
            onPress={() => file.share().catch(tellFailure)}
          />
          {problem === 'damaged' && (
            <Action label="Start afresh" onPress={() => setIsAsking(true)} />
          )}
        </Explainer>
      </Page>
      {isAsking && (
        <ConfirmSheet
          question="Start with an empty database?"
          consequence="The damaged one stays on the phone, but Cellgauge will no longer offer it. Save a copy first."
          confirmLabel="Start empty"
          onConfirm={() => file.setAside().then(onRetry, tellFailure)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
