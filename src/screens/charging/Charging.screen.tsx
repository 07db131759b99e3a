import { useNavigation } from '@react-navigation/native';
import { GroupCaption } from '@/components/Group';

import { ListPage } from '@/components/ListPage';
import { Loaded } from '@/components/Loaded';
import { useChargeQuery, useSessionsInfiniteQuery } from '@/state/charging.api';
import { useAppSelector } from '@/state/hooks';
import { ChargeCards } from './components/ChargeCards';
import { SessionBanner } from './components/SessionBanner';
import { SessionRow } from './components/SessionRow';
import { StartCard } from './components/StartCard';
import { WithDisclaimer } from './components/WithDisclaimer';
import { Yardsticks } from './components/Yardsticks';

export function ChargingScreen() {
  const navigation = useNavigation();
  const query = useSessionsInfiniteQuery();
  const sessions = query.data?.pages.flat() ?? [];

  return (
    <WithDisclaimer>
      <Loaded query={query}>
        {() => (
          <ListPage
            header={<Present newestId={sessions[0]?.id} />}
            items={sessions}
            onEndReached={query.fetchNextPage}
            renderRow={(session) => (
              <SessionRow
                session={session}
                onPress={() => navigation.navigate('Session', { id: session.id })}
              />
            )}
          />
        )}
      </Loaded>
    </WithDisclaimer>
  );
}

/** The running session, or else the way to start one and the last result. */
function Present({ newestId }: { newestId?: string }) {
  const live = useAppSelector((state) => state.charging.live);
  return (
    <>
      {live ? <SessionBanner charge={live} /> : <StartCard />}
      {live && <ChargeCards title="So far" charge={live} />}
      {!live && newestId && <LastSession id={newestId} />}

      <Yardsticks />
      {newestId && <GroupCaption>Past sessions</GroupCaption>}
    </>
  );
}

function LastSession({ id }: { id: string }) {
  const { currentData: charge } = useChargeQuery(id);
  return charge && <ChargeCards title="Last session" charge={charge} />;
}
