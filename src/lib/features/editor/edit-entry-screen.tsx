import type { ReactNode } from "react";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { CustomEntryForm } from "./custom-entry-form";

export function EditEntryScreen({ id }: { id: string }): ReactNode {
  const query = useDatabaseQuery({
    key: ["editedEntry", id],
    dependsOn: ["customEntries"],
    load: async ({ userDataRepo }) => (await userDataRepo.getCustomEntries([id]))[0] ?? null,
  });
  if (query.data) return <CustomEntryForm editedEntry={query.data} />;
  return (
    <StackScreen title="Edit entry">
      <QueryView query={query} notFoundTitle="Word not found">
        {() => null}
      </QueryView>
    </StackScreen>
  );
}
