import { Text } from '@/components/ui/Text';

export function SmallPrint({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="textMuted" align="center">
      {children}
    </Text>
  );
}
