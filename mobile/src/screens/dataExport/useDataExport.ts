import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAccountSession } from '@/hooks/useAuth';
import { useCalendarDate } from '@/hooks/useClock';
import { useServices } from '@/services/services';

import { exportAccount, type ExportProgress } from './exportAccount';

/** Unmounting the caller cancels a running export. */
export function useDataExport() {
  const { api, replica } = useAccountSession();
  const { fileSharing } = useServices();
  const today = useCalendarDate();
  const [progress, setProgress] = useState<ExportProgress>({ step: 'records' });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, status, error } = useMutation({
    async mutationFn() {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      setProgress({ step: 'records' });
      await replica.synchronize();
      await exportAccount({ api, fileSharing, today, signal, onProgress: setProgress });
    },
  });
  return { startExport: () => mutate(), status, error, progress };
}
