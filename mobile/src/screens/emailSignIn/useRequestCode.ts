import { readData } from '@/api/client';
import { useAuth } from '@/hooks/useAuth';
import { useServices } from '@/services/services';

export function useRequestCode(): (email: string) => Promise<void> {
  const api = useAuth((state) => state.publicApi);
  const { device } = useServices();
  return async (email) => {
    const { locale } = device.getSettings();
    await readData(api.POST('/auth/email', { body: { email, locale } }));
  };
}
