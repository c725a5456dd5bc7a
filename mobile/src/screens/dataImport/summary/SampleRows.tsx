import { useTranslation } from 'react-i18next';

import type { RecordOf, RecordSet } from '@/api/types';
import { RECORD_APPEARANCES, type FormCollection } from '@/components/entries/recordAppearances';
import { RECORD_TYPES } from '@/components/entries/recordTypes';
import { useSummaryContext } from '@/components/entries/useSummaryContext';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { joinDetails } from '@/domain/text';

const TARGET_ROW_COUNT = 4;

/** Shows at least one record of each type, so that the user can check its unit and date. */
export function SampleRows({ samples }: { samples: RecordSet }) {
  const { t } = useTranslation();
  const collections = (Object.keys(RECORD_APPEARANCES) as FormCollection[]).filter(
    (collection) => samples[collection].length > 0,
  );
  if (collections.length === 0) return null;
  const rowsPerCollection = Math.max(1, Math.floor(TARGET_ROW_COUNT / collections.length));
  return (
    <Section title={t('dataImport.samplesTitle')}>
      {collections.flatMap((collection) =>
        samples[collection]
          .slice(0, rowsPerCollection)
          .map((record) => <SampleRow key={record.id} collection={collection} record={record} />),
      )}
    </Section>
  );
}

function SampleRow<C extends FormCollection>(props: { collection: C; record: RecordOf<C> }) {
  const context = useSummaryContext();
  const [title = '', ...details] = RECORD_TYPES[props.collection].describe(props.record, context);
  const { icon, area } = RECORD_APPEARANCES[props.collection];
  // A meal without food names is titled by its meal type.
  const subtitle = joinDetails(details.filter((detail) => detail !== title));
  return <ListRow icon={icon} area={area} title={title} subtitle={subtitle} />;
}
