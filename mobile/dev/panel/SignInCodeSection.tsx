import { useEffect, useState } from 'react';

import { Text } from '@/components/ui/Text';

import { createDevApi } from '../devApi';
import { PanelSection, type PanelProps } from './PanelSection';

const POLL_INTERVAL_MS = 2000;

export function SignInCodeSection({ services }: PanelProps) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setInterval(() => {
      createDevApi(services.transport.baseUrl)
        .listSignInCodes()
        .then((codes) => Object.entries(codes).map(([email, code]) => `${code} for ${email}`))
        .then((lines) => setText(lines.join('\n')))
        .catch(() => setText('The dev API is unreachable.'));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <PanelSection title="Sign-in codes">
      <Text selectable>{text || 'Codes appear here instead of being mailed.'}</Text>
    </PanelSection>
  );
}
