import { pageKey } from "@finds/core/links/samePage";
import { savedPageShape, savingGroupsShape } from "@finds/core/links/saving";
import type { SavedPage, SavingGroup } from "@finds/core/links/saving";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import { queuedFinds } from "../queue/queue";
import { apiFor } from "./api";
import { storedGroups } from "./stored";
import type { Account } from "./stored";

/** Also keeps them, for saving while the server can't be reached. */
export async function fetchGroups(account: Account): Promise<SavingGroup[]> {
  const api = await apiFor(account);
  const { groups } = await api.call("/saving/groups", { shape: savingGroupsShape });
  await storedGroups.setValue(groups);
  return groups;
}

export async function fetchMetadata(account: Account, url: string): Promise<LinkMetadata> {
  return (await apiFor(account)).call("/meta", { query: { url } });
}

/** The finds of this page that the server has, and those still waiting here. */
export async function savedCopies(account: Account, url: string): Promise<SavedPage[]> {
  const waiting = (await queuedFinds(account))
    .filter(({ find, refusal }) => !refusal && pageKey(find.url ?? "") === pageKey(url))
    .map(({ find }) => ({ findId: find.id, groupId: find.groupId }));
  const { saved } = await apiFor(account)
    .then((api) => api.call("/saving/check", { body: { url }, shape: savedPageShape }))
    .catch(() => ({ saved: [] }));
  return [...saved, ...waiting];
}
