import { Text } from '@/components/Text';

export function SmallPrint({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="textMuted" align="center">
      {children}
    </Text>
  );
}
