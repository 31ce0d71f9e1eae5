import { type QueryClient, type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Account, accountQuery } from './account';

/** A response that holds a verdict on the user's profile, such as whether a product fits. */
export interface ProfileStamp {
  profileKey: string;
}

function getProfileKey(account: Account | undefined): string {
  return JSON.stringify([account?.age, account?.skin, account?.profile]);
}

/** Equal to the `profileKey` of a response only if the profile has not changed since its request. */
export function useProfileKey(): string {
  const { data } = useQuery({ ...accountQuery, enabled: false, select: getProfileKey });
  return data ?? getProfileKey(undefined);
}

export async function stampResponse<Data>(
  client: QueryClient,
  request: () => Promise<Data>,
): Promise<Data & ProfileStamp> {
  const profileKey = getProfileKey(client.getQueryData(accountQuery.queryKey));
  return { ...(await request()), profileKey };
}

/** Refetches a query whose data predates a profile change, at once or else on reconnection. */
export function useRefetchOutdated(
  queryKey: QueryKey,
  { data, dataUpdatedAt }: { data?: { isOutdated: boolean }; dataUpdatedAt: number },
): void {
  const client = useQueryClient();
  const isOutdated = data?.isOutdated;
  const keyText = JSON.stringify(queryKey);
  useEffect(() => {
    if (!isOutdated) return;
    const filters = { queryKey: JSON.parse(keyText) as QueryKey, exact: true };
    void client.invalidateQueries(filters, { cancelRefetch: false });
  }, [client, keyText, isOutdated, dataUpdatedAt]);
}
