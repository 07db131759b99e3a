import { Spinner } from 'heroui-native/spinner';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Pair } from '@/domain/pair';
import { Action } from './Action';
import { Explainer } from './Explainer';

interface AnyQuery {
  data?: unknown;
  isError: boolean;
  refetch(): unknown;
}

type DataOf<Query extends AnyQuery> = Exclude<Query['data'], undefined>;

interface LoadedProps<Query extends AnyQuery> {
  query: Query;
  children(data: DataOf<Query>): ReactNode;
}

/** Shows a query's data, or else that it is loading or has failed. */
export function Loaded<Query extends AnyQuery>({ query, children }: LoadedProps<Query>) {
  if (query.isError) {
    return (
      <View className="p-4">
        <Explainer
          icon={TriangleAlert}
          title="This could not be read"
          text="Nothing was deleted. Check that the phone has some free space, then try again."
        >
          <Action label="Try again" onPress={query.refetch} />
        </Explainer>
      </View>
    );
  }
  if (query.data === undefined) {
    return (
      <View className="items-center p-16">
        <Spinner aria-label="Loading" />
      </View>
    );
  }
  return children(query.data as DataOf<Query>);
}

interface LoadedPairProps<Query extends AnyQuery> {
  queries: Pair<Query>;
  children(data: Pair<NonNullable<Query['data']>>): ReactNode;
}

/** Shows the two sides of a comparison once both are there. */
export function LoadedPair<Query extends AnyQuery>({ queries, children }: LoadedPairProps<Query>) {
  return (
    <Loaded query={queries[0]}>
      {(first) => (
        <Loaded query={queries[1]}>
          {(second) => (first && second ? children([first, second]) : null)}
        </Loaded>
      )}
    </Loaded>
  );
}
