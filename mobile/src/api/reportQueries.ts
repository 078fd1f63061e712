import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { pagedBy } from './paging';
import { queryClient } from './queryClient';
import { fetchOpenReports, sendReport, sendVerdict, type Verdict } from './reportCalls';

const QUEUE_KEY = ['report queue'];

export const useSendReport = () => useMutation({ mutationFn: sendReport });

export const useOpenReports = () =>
  useInfiniteQuery({ queryKey: QUEUE_KEY, ...pagedBy(fetchOpenReports), staleTime: 0 });

export const useVerdict = (reportId: string) =>
  useMutation({
    mutationFn: (verdict: Verdict) => sendVerdict(reportId, verdict),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUEUE_KEY }),
  });
