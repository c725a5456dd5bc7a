import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES, type FormCollection } from '@/components/entries/recordAppearances';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';

import type { ImportPreview } from '../importRequests';

const APPEARANCES = {
  ...RECORD_APPEARANCES,
  other: { area: 'coach', icon: 'message-text-outline' },
  photos: { area: 'profile', icon: 'image-multiple-outline' },
} as const;

interface CountTilesProps {
  counts: ImportPreview['counts'];
  photoCount: number;
}

/** The collections without a form, such as messages and goals, share one tile. */
export function CountTiles({ counts, photoCount }: CountTilesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const otherCount = Object.entries(counts)
    .filter(([collection]) => !(collection in RECORD_APPEARANCES))
    .reduce((total, [, count]) => total + count, 0);
  const tiles = [
    ...(Object.keys(RECORD_APPEARANCES) as FormCollection[]).map(
      (collection) => [collection, counts[collection] ?? 0] as const,
    ),
    ['other', otherCount] as const,
    ['photos', photoCount] as const,
  ].filter(([, count]) => count > 0);

  if (tiles.length === 0) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      {tiles.map(([name, count]) => (
        <Row key={name} align="stretch" style={styles.tile}>
          <MetricTile
            {...APPEARANCES[name]}
            label={t(`dataImport.counts.${name}`)}
            value={formatNumber(count)}
          />
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '40%', flexGrow: 1 } });
