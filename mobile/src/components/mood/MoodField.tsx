import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MOODS, type Mood } from '@/domain/mood/mood';
import { getTint, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

const FACE_SIZE = 56;

export const MOOD_ICONS: Record<Mood, IconName> = {
  awful: 'emoticon-cry-outline',
  low: 'emoticon-sad-outline',
  okay: 'emoticon-neutral-outline',
  good: 'emoticon-happy-outline',
  great: 'emoticon-excited-outline',
};

/** A tap on the selected mood clears it. */
export function MoodField(props: { value: Mood | null; onChange(mood: Mood | null): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const idleColor = getTint('sleep', 'fill');
  return (
    <Row gap="xs" align="flex-start" role="radiogroup" aria-label={t('entries.types.moodDays')}>
      {MOODS.map((mood) => {
        const isSelected = mood === props.value;
        const backgroundColor = isSelected ? colors.area.sleep : idleColor;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={t(`mood.moods.${mood}`)}
            aria-checked={isSelected}
            onPress={() => props.onChange(isSelected ? null : mood)}
            style={styles.option}
          >
            <Column align="center" justify="center" style={[styles.face, { backgroundColor }]}>
              <Icon name={MOOD_ICONS[mood]} size="xl" tone={isSelected ? 'onAccent' : 'sleep'} />
            </Column>
            <Text variant="label" weight={isSelected ? 'semibold' : 'medium'} align="center">
              {t(`mood.moods.${mood}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  face: { width: '100%', maxWidth: FACE_SIZE, aspectRatio: 1, borderRadius: radius.pill },
});
