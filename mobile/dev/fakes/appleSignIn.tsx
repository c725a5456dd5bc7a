import { useTranslation } from 'react-i18next';

import type { Locale } from '@/api/types';
import { Button } from '@/components/ui/Button';
import type { AppleCredential, AppleSignIn } from '@/services/auth/appleSignIn';
import type { AppleSignInButtonProps } from '@/services/auth/AppleSignInButton';

export const APPLE_BEHAVIORS = ['grant', 'refuse', 'cancel', 'unavailable'] as const;

const BUTTON_LABELS: Record<Locale, string> = {
  en: 'Sign in with Apple',
  es: 'Iniciar sesión con Apple',
  ko: 'Apple로 로그인',
  ja: 'Appleでサインイン',
};

/** Issues the tokens that backend/dev/fakes/apple_identity.py accepts. */
export class FakeAppleSignIn implements AppleSignIn {
  behavior: (typeof APPLE_BEHAVIORS)[number] = 'grant';
  email = 'apple@example.com';

  async isAvailable(): Promise<boolean> {
    return this.behavior !== 'unavailable';
  }

  async requestCredential(): Promise<AppleCredential | null> {
    if (this.behavior === 'cancel') return null;
    if (this.behavior !== 'grant') throw new Error('The authorization request failed.');
    const identityToken = `fake-apple-token:${this.email}`;
    return { identityToken, authorizationCode: 'fake-code', nonce: 'fake-nonce' };
  }
}

export function FakeAppleSignInButton({ onPress }: AppleSignInButtonProps) {
  const label = BUTTON_LABELS[useTranslation().i18n.language as Locale];
  return <Button label={label} icon="apple" tone="text" onPress={onPress} />;
}
