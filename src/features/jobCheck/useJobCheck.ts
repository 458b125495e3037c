import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { checkJob, type JobCheck } from '@/application/jobCheck/checkJob';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';

export interface JobCheckState {
  /** Undefined until the first check ends. */
  check: JobCheck | undefined;
  /** From 0 to 1 while the job is being checked, and otherwise null. */
  progress: number | null;
}

/** Checks the job again after each write, but not while another screen covers this one. */
export function useJobCheck(): JobCheckState {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const [progress, setProgress] = useState(0);
  const { data, isFetching } = useQuery({
    queryKey: ['project', projectId, 'jobCheck'],
    queryFn: ({ signal }) => checkJob(store, projectId, { signal, onProgress: setProgress }),
    enabled: useIsFocused(),
    throwOnError: true,
  });
  return { check: data, progress: isFetching ? progress : null };
}
