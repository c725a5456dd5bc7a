import { Chip } from '@/components/ui/Chip';
import { storeCredentials } from '@/stores/authStore';

import { createDevApi, type DevLogin } from '../devApi';
import { PanelSection, type PanelProps } from './PanelSection';

const LOGINS_BY_LABEL: Record<string, DevLogin> = {
  Basic: { email: 'basic@example.com', tier: 'basic' },
  Pro: { email: 'pro@example.com', tier: 'pro' },
  'Pro Max': { email: 'promax@example.com', tier: 'promax' },
  'Pro Max with history': { email: 'history@example.com', tier: 'promax', hasHistory: true },
};

export function LoginSection({ services, restartApp }: PanelProps) {
  async function signInAs(login: DevLogin): Promise<void> {
    const devApi = createDevApi(services.transport.baseUrl);
    const signIn = await devApi.createSession({ ...services.device.getSettings(), ...login });
    await storeCredentials(services, signIn);
    restartApp();
  }

  function signInAsNewUser(): Promise<void> {
    const email = `new-${services.device.createUuid().slice(0, 8)}@example.com`;
    return signInAs({ email, isOnboarded: false, hasAiConsent: false });
  }

  return (
    <PanelSection title="Test logins">
      <Chip label="New user" onPress={signInAsNewUser} />
      {Object.entries(LOGINS_BY_LABEL).map(([label, login]) => (
        <Chip key={label} label={label} onPress={() => signInAs(login)} />
      ))}
    </PanelSection>
  );
}
