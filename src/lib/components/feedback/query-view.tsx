import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { LoadingView } from "./loading-view";
import { NotFoundView } from "./not-found-view";
import { StatusView } from "./status-view";

interface QueryViewProps<Data> {
  query: UseQueryResult<Data | null>;
  /** The title to show when the query resolves to null. */
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or not-found state of `query`, or else its data. */
export function QueryView<Data>({
  query,
  notFoundTitle = "Not found",
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isPending) return <LoadingView />;
  if (query.isError) {
    return (
      <StatusView
        isError
        icon="error"
        title="This didn’t load"
        message="Vortero couldn’t read its data just now. Nothing was changed."
      >
        <Button label="Retry" onPress={() => void query.refetch()} />
      </StatusView>
    );
  }
  return query.data === null ? <NotFoundView title={notFoundTitle} /> : children(query.data);
}
