import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { buildMeasurementMetric } from '@/components/measurements/formatMeasurement';
import { openMeasurementForm } from '@/components/measurements/MeasurementForm';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MetricTile } from '@/components/ui/MetricTile';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { shiftDate, type LocalDate } from '@/domain/dates';
import {
  listMeasurementSamples,
  MEASUREMENT_NAMES,
  type MeasurementName,
  type MeasurementSample,
} from '@/domain/measurements/measurements';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';

import { Sparkline } from './Sparkline';

/** People measure less often than they weigh, so a trend spans more than the period shown. */
const TREND_DAY_COUNT = 183;
const TILES_PER_ROW = 2;

/** Each measurement's latest value and trend up to `endDate`. A tile opens that date's form. */
export function MeasurementTiles({ endDate }: { endDate: LocalDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const measurements = useRecords('measurements');
  const start = useHasFeature('full_history')
    ? shiftDate(endDate, -TREND_DAY_COUNT)
    : getHistoryWindowStart(today);
  const trends = MEASUREMENT_NAMES.map((name) => ({
    name,
    samples: listMeasurementSamples(measurements, name, { start, end: endDate }),
  })).filter(({ samples }) => samples.length > 0);
  const openForm = () => openMeasurementForm(endDate);

  if (trends.length === 0) {
    return (
      <Section>
        <ListRow
          {...RECORD_APPEARANCES.measurements}
          title={t('entries.types.measurements')}
          subtitle={t('measurements.invitation')}
          accessory={<Icon name="plus" tone="weight" />}
          onPress={openForm}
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
          <TrendTile key={trend.name} {...trend} onPress={openForm} />
        ))}
      </Row>
    ));
}

function TrendTile(props: {
  name: MeasurementName;
  samples: MeasurementSample[];
  onPress(): void;
}) {
  const { name, samples } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = samples;
  const last = samples.at(-1);
  if (!first || !last) return null;

  const buildMetric = (value: number) => buildMeasurementMetric(name, value, { t, format });
  const date = format
    .formatDate(first.date, { month: 'short', day: 'numeric' })
    .replaceAll(' ', '\u00a0');

  function describeChange(change: number): string {
    const metric = buildMetric(Math.abs(change));
    if (metric.value === buildMetric(0).value) return t('measurements.unchanged', { date });
    const amount = t('units.quantity', metric);
    return t(change < 0 ? 'measurements.fell' : 'measurements.rose', { amount, date });
  }

  return (
    <MetricTile
      {...buildMetric(last.value)}
      area="weight"
      icon={name === 'bodyFatPercent' ? 'percent-outline' : 'tape-measure'}
      label={t(`measurements.${name}`)}
      caption={
        first === last
          ? t('measurements.measuredOn', { date })
          : describeChange(last.value - first.value)
      }
      onPress={props.onPress}
    >
      <Sparkline samples={samples} />
    </MetricTile>
  );
}
