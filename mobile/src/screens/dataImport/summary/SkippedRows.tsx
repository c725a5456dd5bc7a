import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/stores/overlays';

import type { ImportPreview } from '../importRequests';

type SkipReason = Schemas['SkipReason'];

/** What the import leaves out, by reason. A reason opens the list of its rows. */
export function SkippedRows({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { existingCount, skippedCounts } = preview;
  const reasonCounts = Object.entries(skippedCounts) as [SkipReason, number][];
  if (existingCount === 0 && reasonCounts.length === 0) return null;
  return (
    <Section title={t('dataImport.skipped.title')}>
      {existingCount > 0 && (
        <ListRow
          icon="check-all"
          area="goal"
          title={t('dataImport.skipped.existing')}
          subtitle={t('dataImport.skipped.existingCount', {
            count: existingCount,
            number: formatNumber(existingCount),
          })}
        />
      )}
      {reasonCounts.map(([reason, count]) => (
        <ListRow
          key={reason}
          icon="table-row-remove"
          area="weight"
          title={t(`dataImport.skipped.reasons.${reason}`)}
          subtitle={t('dataImport.skipped.rowCount', { count, number: formatNumber(count) })}
          onPress={() => openSheet(<SkippedRowsSheet preview={preview} reason={reason} />)}
        />
      ))}
    </Section>
  );
}

function SkippedRowsSheet({ preview, reason }: { preview: ImportPreview; reason: SkipReason }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const rows = preview.skippedRows.filter((row) => row.reason === reason);
  const unlistedCount = (preview.skippedCounts[reason] ?? 0) - rows.length;
  return (
    <>
      <SheetTitle
        title={t(`dataImport.skipped.reasons.${reason}`)}
        badge={{ icon: 'table-row-remove', area: 'weight' }}
      />
      {[...new Set(rows.map(({ file }) => file))].map((file) => {
        const lines = rows.filter((row) => row.file === file).map(({ line }) => line);
        return (
          <Column key={file} gap="xxs">
            <Text weight="semibold">{file}</Text>
            <Text tone="textMuted">
              {t('dataImport.skipped.lines', { count: lines.length, lines: lines.join(', ') })}
            </Text>
          </Column>
        );
      })}
      {unlistedCount > 0 && (
        <Text tone="textMuted">
          {t('dataImport.skipped.unlisted', { number: formatNumber(unlistedCount) })}
        </Text>
      )}
    </>
  );
}
