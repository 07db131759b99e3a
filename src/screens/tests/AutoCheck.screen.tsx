import { Action } from '@/components/Action';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { useAutoCheckQuery } from '@/state/reports.api';
import { AutoInfoGroups } from './components/AutoInfoGroups';

export function AutoCheckScreen() {
  const query = useAutoCheckQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Loaded query={query}>
      {(info) => (
        <Page>
          <AutoInfoGroups info={info} />
          <Action label="Check again" isDisabled={query.isFetching} onPress={query.refetch} />
        </Page>
      )}
    </Loaded>
  );
}
