import type { IconName } from '@/components/ui/Icon';

const ACTIVITY_IDS_BY_ICON: Partial<Record<IconName, string[]>> = {
  walk: ['walking', 'brisk_walking', 'dog_walking'],
  hiking: ['hiking', 'climbing', 'bouldering'],
  stairs: ['stair_climbing', 'stair_machine', 'step_class'],
  bike: ['cycling', 'stationary_bike', 'spinning', 'mountain_biking', 'electric_bike'],
  swim: ['swimming', 'water_aerobics', 'snorkeling', 'scuba_diving'],
  rowing: ['rowing_machine', 'kayaking', 'paddleboarding'],
  dumbbell: ['gym', 'strength_training', 'kettlebell', 'circuit_training', 'cross_training'],
  'weight-lifter': ['squats', 'deadlifts', 'bench_press', 'powerlifting'],
  'arm-flex': ['push_ups', 'pull_ups', 'sit_ups', 'lunges', 'crunches', 'plank', 'calisthenics'],
  yoga: ['yoga', 'power_yoga', 'hot_yoga', 'pilates', 'stretching', 'tai_chi'],
  'human-female-dance': [
    'dancing',
    'zumba',
    'ballet',
    'salsa_dancing',
    'ballroom_dancing',
    'flamenco',
  ],
  karate: ['boxing', 'kickboxing', 'martial_arts', 'taekwondo', 'judo', 'kendo'],
  tennis: ['tennis', 'table_tennis', 'badminton', 'padel', 'squash', 'racquetball'],
  soccer: ['soccer', 'futsal'],
  basketball: ['basketball'],
  baseball: ['baseball'],
  volleyball: ['volleyball', 'beach_volleyball'],
  golf: ['golf'],
  ski: ['skiing', 'snowboarding'],
};

export function findActivityIcon(activityId: string): IconName | undefined {
  const icons = Object.keys(ACTIVITY_IDS_BY_ICON) as IconName[];
  return icons.find((icon) => ACTIVITY_IDS_BY_ICON[icon]?.includes(activityId));
}
