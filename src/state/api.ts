import { createApi, fakeBaseQuery, type EndpointBuilder } from '@reduxjs/toolkit/query/react';
import type { ServiceContext } from '@/services/context';
import { PAGE_SIZE } from '@/services/paging';

export const ALL_DATA = ['Battery', 'Charging', 'Configs', 'Reports', 'Storage'] as const;
type Subject = (typeof ALL_DATA)[number];

const FAILURES = {
  read: 'This could not be read.',
  write: 'That could not be saved, so nothing was changed. Is the phone full?',
  share: 'The file could not be exported. Please try again.',
};

const baseQuery = fakeBaseQuery<string>();

/** Queries and writes over the services. Each subject adds its own endpoints. */
export const api = createApi({ baseQuery, tagTypes: ALL_DATA, endpoints: () => ({}) });

type Build = EndpointBuilder<typeof baseQuery, Subject, 'api'>;
type Service<Value, Arg> = (context: ServiceContext, arg: Arg) => Promise<Value>;

/** A query that is read again whenever one of its subjects is written. */
export function reads<Value, Arg = void>(
  build: Build,
  service: Service<Value, Arg>,
  ...subjects: Subject[]
) {
  return build.query<Value, NoInfer<Arg>>({
    queryFn: run(service, FAILURES.read),
    providesTags: subjects,
  });
}

export function readsPages<Item, Arg = void>(
  build: Build,
  service: (context: ServiceContext, page: number, arg: Arg) => Promise<Item[]>,
  subject: Subject,
) {
  return build.infiniteQuery<Item[], NoInfer<Arg>, number>({
    queryFn: run(
      (context, { pageParam, queryArg }) => service(context, pageParam, queryArg),
      FAILURES.read,
    ),
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (last, _all, page) => (last.length === PAGE_SIZE ? page + 1 : undefined),
    },
    providesTags: [subject],
  });
}

export function writes<Value, Arg = void>(
  build: Build,
  service: Service<Value, Arg>,
  ...subjects: Subject[]
) {
  return acts(build, service, FAILURES.write, ...subjects);
}

export function shares<Value, Arg = void>(build: Build, service: Service<Value, Arg>) {
  return acts(build, service, FAILURES.share);
}

/** A mutation with its own words for a failure. */
export function acts<Value, Arg = void>(
  build: Build,
  service: Service<Value, Arg>,
  whenFailed: string,
  ...subjects: Subject[]
) {
  return build.mutation<Value, NoInfer<Arg>>({
    queryFn: run(service, whenFailed),
    invalidatesTags: subjects,
  });
}

/** A fault becomes the sentence that the user is shown. */
function run<Value, Arg>(service: Service<Value, Arg>, whenFailed: string) {
  return async (arg: Arg, { extra }: { extra: unknown }) => {
    try {
      // RTK Query takes `undefined` for a missing answer.
      return { data: ((await service(extra as ServiceContext, arg)) ?? null) as Value };
    } catch {
      return { error: whenFailed };
    }
  };
}
