import { useMutation } from '@tanstack/react-query';
import { endSession } from '@/store/session';
import { requestApi } from './client';

export function fetchDataExport() {
  return requestApi((api) => api.GET('/me/export'));
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: () => requestApi((api) => api.DELETE('/me')),
    onSuccess: () => endSession('account_deleted'),
  });
}
