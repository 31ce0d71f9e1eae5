import { endSession } from '@/store/session';
import { requestApi } from './client';
import { useWrite } from './useWrite';

export function fetchDataExport() {
  return requestApi((api) => api.GET('/me/export'));
}

export function useDeleteAccount() {
  return useWrite({
    request: (api) => api.DELETE('/me'),
    onSuccess: () => endSession('account_deleted'),
  });
}
