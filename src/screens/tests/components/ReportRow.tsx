import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Glyph } from '@/components/Glyph';
import { Row } from '@/components/Row';
import { Caption } from '@/components/Type';
import { describeCounts, type Report } from '@/domain/inspection/report';
import { useFormat } from '@/state/hooks';
import { useRemoveReportMutation } from '@/state/reports.api';

/** Swiping uncovers Delete. Those who cannot swipe find it in the report too. */
export function ReportRow({ report }: { report: Report }) {
  const navigation = useNavigation();
  const title = useFormat().dateTime(report.startedAt);
  const [removeReport] = useRemoveReportMutation();

  const [isSwiped, setIsSwiped] = useState(false);
  const remove = () => removeReport(report.id);

  // Lifting the finger at the end of a swipe is not a tap.
  function open() {
    if (!isSwiped) navigation.navigate('Report', { id: report.id });
  }

  const renderDelete = () => (
    <Pressable
      role="button"
      aria-label={`Delete the report of ${title}`}
      onPress={remove}
      className="min-w-24 items-center justify-center gap-1 bg-danger-strong px-3 active:opacity-80"
    >
      <Glyph icon={Trash} color="danger-foreground" />
      <Caption className="font-medium text-danger-foreground">Delete</Caption>
    </Pressable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDelete}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View className="bg-surface">
        <Row
          title={title}
          description={describeCounts(report.items)}
          onPress={open}
          onDelete={remove}
        />
      </View>
    </Swipeable>
  );
}
