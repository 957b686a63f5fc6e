import { createGroup, deleteGroup } from "@finds/core/device/actions/groups";
import { listGroups } from "@finds/core/device/reads/groups";
import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { localQueryOptions } from "@/hooks/useLocalQuery";
import { signedInStore } from "@/testing/renderApp";
import { createQueryClient, followCommits } from "./queryCache";

const groupsQuery = localQueryOptions(["groups"], ["groups"]);

test("a write during a slow first read isn't missed", async () => {
  const [store, client] = [await signedInStore(), createQueryClient()];
  await followCommits(client, store);
  const written = Promise.withResolvers<void>();
  const observer = new QueryObserver(client, {
    ...groupsQuery,
    queryFn: () => listGroups(store).finally(() => written.promise),
  });
  const unsubscribe = observer.subscribe(() => {});
  await createGroup(store, "Lisbon trip");
  written.resolve();
  await waitFor(() => expect(observer.getCurrentResult().data).toHaveLength(1));
  unsubscribe();
});

test("a read that nothing shows is dropped by a write, not shown stale later", async () => {
  const [store, client] = [await signedInStore(), createQueryClient()];
  await followCommits(client, store);
  await client.fetchQuery({ ...groupsQuery, queryFn: () => listGroups(store) });
  await createGroup(store, "Lisbon trip");
  expect(client.getQueryData(groupsQuery.queryKey)).toBeUndefined();
});

test("the server's answers outlast a new group, but not a purged one", async () => {
  const [store, client] = [await signedInStore(), createQueryClient()];
  await followCommits(client, store);
  client.setQueryData(["search"], "hits");
  const group = await createGroup(store, "Lisbon trip");
  await listGroups(store);
  expect(client.getQueryData(["search"])).toBe("hits");
  await deleteGroup(store, group.id);
  await waitFor(() => expect(client.getQueryData(["search"])).toBeUndefined());
});
