import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  useQuery,
  type Query,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState, type ReactNode } from "react";
import type { Repositories } from "@/src/lib/database/repositories";
import type { UserCollection } from "@/src/lib/database/user-data/user-data-repo";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { dependsOn: readonly UserCollection[] };
  }
}

// The default, a timer, can show a reply one frame later than a microtask does.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

const RepositoriesContext = createContext<Repositories | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local and cheap, and only a write makes one stale.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
    },
  });
}

async function reloadQueries(
  queryClient: QueryClient,
  changedCollections: readonly UserCollection[],
): Promise<void> {
  const predicate = ({ meta }: Query): boolean =>
    changedCollections.some((collection) => meta?.dependsOn.includes(collection));
  // Without this, a first load that began before the write would count as the reload.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

interface RepositoriesProviderProps {
  repositories: Repositories;
  children: ReactNode;
}

export function RepositoriesProvider({
  repositories,
  children,
}: RepositoriesProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      repositories.userDataRepo.subscribeToChanges(
        (changedCollections) => void reloadQueries(queryClient, changedCollections),
      ),
    [repositories, queryClient],
  );
  return (
    <RepositoriesContext value={repositories}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RepositoriesContext>
  );
}

export function useRepositories(): Repositories {
  const repositories = useContext(RepositoriesContext);
  if (!repositories) throw new Error("RepositoriesContext has no provider");
  return repositories;
}

interface DatabaseQueryOptions<Data> {
  /** A name, followed by every value that `load` depends on. */
  key: readonly unknown[];
  /** A write to one of these collections reloads the query. */
  dependsOn: readonly UserCollection[];
  load: (repositories: Repositories) => Promise<Data>;
  /** Shows the data of the previous key while the next loads. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>(options: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const repositories = useRepositories();
  return useQuery({
    queryKey: options.key,
    queryFn: () => options.load(repositories),
    meta: { dependsOn: options.dependsOn },
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
