import { useTranslation } from 'react-i18next';

import { EntryValue } from '@/components/entries/EntryValue';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { buildMeasurementMetric } from '@/components/measurements/formatMeasurement';
import { openMeasurementForm } from '@/components/measurements/MeasurementForm';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MetricTile } from '@/components/ui/MetricTile';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import {
  listMeasurementSamples,
  type MeasurementName,
  type MeasurementSample,
} from '@/domain/measurements/measurements';
import { MAX_DAYS_WITHOUT_YEAR } from '@/domain/stats/periods';
import type { TrendRange } from '@/domain/stats/trends';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { useRecords } from '@/hooks/useRecords';

import { Sparkline } from './Sparkline';

const TILES_PER_ROW = 2;
const TILE_ORDER: MeasurementName[] = ['waistCm', 'bodyFatPercent', 'hipsCm'];
const TREND_METRICS = { waistCm: 'waist', hipsCm: 'hips', bodyFatPercent: 'body_fat' } as const;

interface MeasurementTilesProps {
  /** Defaults to the first measurement. The tier's history window applies. */
  startDate?: LocalDate;
  endDate: LocalDate;
  /** The range that a tile opens. */
  trendRange: TrendRange;
}

/** Each measurement's latest value and its change between two dates. */
export function MeasurementTiles({ startDate, endDate, trendRange }: MeasurementTilesProps) {
  const { t } = useTranslation();
  const today = useToday();
  const measurements = useRecords('measurements');
  const openTrend = useOpenTrend();
  const start = useHasFeature('full_history') ? startDate : getHistoryWindowStart(today);
  const trends = TILE_ORDER.map((name) => ({
    name,
    samples: listMeasurementSamples(measurements, name, { start, end: endDate }),
  })).filter(({ samples }) => samples.length > 0);

  if (trends.length === 0) {
    return (
      <Section>
        <ListRow
          {...RECORD_APPEARANCES.measurements}
          title={t('entries.types.measurements')}
          subtitle={t('measurements.invitation')}
          accessory={<Icon name="plus" tone="weight" />}
          onPress={() => openMeasurementForm(endDate)}
        />
      </Section>
    );
  }
  const rows = [trends.slice(0, TILES_PER_ROW), trends.slice(TILES_PER_ROW)];
  return rows
    .filter((row) => row.length > 0)
    .map((row, index) => (
      <Row key={index} gap="md" align="stretch">
        {row.map((trend) => (
          <TrendTile
            key={trend.name}
            {...trend}
            isAlone={row.length === 1}
            onPress={() => openTrend(TREND_METRICS[trend.name], trendRange)}
          />
        ))}
      </Row>
    ));
}

function TrendTile(props: {
  name: MeasurementName;
  samples: MeasurementSample[];
  /** A tile would stretch over the whole row, so a list row replaces it. */
  isAlone: boolean;
  onPress(): void;
}) {
  const { name, samples } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [first] = samples;
  const last = samples.at(-1);
  if (!first || !last) return null;

  const buildMetric = (value: number) => buildMeasurementMetric(name, value, { t, format });
  const year = countDaysBetween(first.date, today) > MAX_DAYS_WITHOUT_YEAR ? 'numeric' : undefined;
  const date = format
    .formatDate(first.date, { year, month: 'short', day: 'numeric' })
    .replaceAll(' ', '\u00a0');

  function describeChange(change: number): string {
    const metric = buildMetric(Math.abs(change));
    if (metric.value === buildMetric(0).value) return t('measurements.unchanged', { date });
    const amount = t('units.quantity', metric);
    return t(change < 0 ? 'measurements.fell' : 'measurements.rose', { amount, date });
  }

  const metric = buildMetric(last.value);
  const icon = name === 'bodyFatPercent' ? 'percent-outline' : 'tape-measure';
  const label = t(`measurements.${name}`);
  const caption =
    first === last
      ? t('measurements.measuredOn', { date })
      : describeChange(last.value - first.value);
  if (props.isAlone) {
    return (
      <Column grow>
        <Section>
          <ListRow
            area="weight"
            icon={icon}
            title={label}
            subtitle={caption}
            accessory={<EntryValue {...metric} />}
            onPress={props.onPress}
          />
        </Section>
      </Column>
    );
  }
  return (
    <MetricTile
      {...metric}
      area="weight"
      icon={icon}
      label={label}
      caption={caption}
      onPress={props.onPress}
    >
      <Sparkline samples={samples} />
    </MetricTile>
  );
}
