import { Spinner } from 'heroui-native/spinner';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Action } from './Action';
import { Explainer } from './Explainer';

interface LoadedProps<Data> {
  query: { data?: Data; isError: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data, or else that it is loading or has failed. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.isError) {
    return (
      <View className="p-4">
        <Explainer
          icon={TriangleAlert}
          title="This could not be read"
          text="Nothing was deleted. If it keeps happening, the database may be damaged: see Your data in Settings."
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
  return children(query.data);
}
