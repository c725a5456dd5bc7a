import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { RecordCardData } from '@/domain/chat/cards';
import { joinDetails } from '@/domain/text';
import { useCollectionToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { CardFrame } from './frame/CardFrame';

/** The message named a record that does not exist. */
export function NotFoundCard({ card }: { card: RecordCardData }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useCollectionToday(card.collection);
  const title = t('cards.notFound');
  const subtitle = joinDetails([
    t(`entries.types.${card.collection}`),
    card.searchedDate ? formatRelativeDate(card.searchedDate, today) : undefined,
    t('cards.unchanged'),
  ]);
  return (
    <CardFrame area="coach" title={title} variant="plain">
      <ListRow icon="magnify-close" area="coach" title={title} subtitle={subtitle} />
    </CardFrame>
  );
}
