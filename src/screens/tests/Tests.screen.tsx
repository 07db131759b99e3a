import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { Group, GroupCaption } from '@/components/Group';
import { ListPage } from '@/components/ListPage';
import { Loaded } from '@/components/Loaded';
import { Remark } from '@/components/Remark';
import { Row } from '@/components/Row';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { useReportsInfiniteQuery } from '@/state/reports.api';
import { BeforeYouBuySheet } from './BeforeYouBuy.sheet';
import { ReportRow } from './components/ReportRow';
import { ResumeBanner } from './components/ResumeBanner';
import { StartTestCard } from './components/StartTestCard';

export function TestsScreen() {
  const query = useReportsInfiniteQuery();
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <ListPage
          header={<Introduction hasReports={pages.flat().length > 0} />}
          items={pages.flat()}
          onEndReached={query.fetchNextPage}
          renderRow={(report) => <ReportRow report={report} />}
        />
      )}
    </Loaded>
  );
}

function Introduction({ hasReports }: { hasReports: boolean }) {
  const navigation = useNavigation();
  const [showsAdvice, setShowsAdvice] = useState(false);
  return (
    <>
      <ResumeBanner />
      <StartTestCard />
      <Group>
        <Row
          icon={ScanSearch}
          title="Auto Check"
          description="Device facts and sensors"
          onPress={() => navigation.navigate('AutoCheck')}
        />
        <Row
          icon={ListChecks}
          title="Before you buy"
          description="What these tests do not cover"
          onPress={() => setShowsAdvice(true)}
        />
      </Group>
      <Remark>{DISCLAIMERS.selfCheck}</Remark>
      {hasReports && <GroupCaption>Reports</GroupCaption>}
      {showsAdvice && <BeforeYouBuySheet onClose={() => setShowsAdvice(false)} />}
    </>
  );
}
