import { useMutation } from '@tanstack/react-query';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { RecordOf } from '@/api/types';
import {
  getEntryIcon,
  RECORD_APPEARANCES,
  type FormCollection,
} from '@/components/entries/recordAppearances';
import { RECORD_TYPES } from '@/components/entries/recordTypes';
import { useSummaryContext } from '@/components/entries/useSummaryContext';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getEntryTime, isEntry } from '@/domain/entries/entries';
import { joinDetails } from '@/domain/text';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useToneColor } from '@/theme/theme';

import { CardOriginContext } from './CardOriginContext';
import { CardCaption } from './frame/CardCaption';
import { CardFrame } from './frame/CardFrame';

interface ChoiceCardProps<C extends FormCollection> {
  collection: C;
  recordIds: string[];
}

/** Several records matched. The server applies the operation to the one that the user presses. */
export function ChoiceCard<C extends FormCollection>({
  collection,
  recordIds,
}: ChoiceCardProps<C>) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const choice = useChooseRecord();
  const storedRecords = useRecords(collection);
  const records = recordIds.flatMap((id) => storedRecords.find((record) => record.id === id) ?? []);
  const { area } = RECORD_APPEARANCES[collection];
  const icon = 'help-circle-outline';
  const title = t(records.length > 0 ? 'cards.whichOne' : 'cards.notFound');
  return (
    <CardFrame
      area={area}
      title={title}
      variant="plain"
      summary={{ icon, value: t('cards.unchanged') }}
      status={
        choice.error ? (
          <Text variant="caption" tone="danger" role="alert">
            {formatFailure(toFailure(choice.error))}
          </Text>
        ) : (
          t('cards.unchanged')
        )
      }
    >
      <CardCaption icon={icon} area={area} title={title} />
      {records.map((record) => (
        <ChoiceRow
          key={record.id}
          collection={collection}
          record={record}
          isPending={choice.isPending && choice.variables === record.id}
          onPress={choice.isPending ? undefined : () => choice.mutate(record.id)}
        />
      ))}
    </CardFrame>
  );
}

interface ChoiceRowProps<C extends FormCollection> {
  collection: C;
  record: RecordOf<C>;
  isPending: boolean;
  onPress?(): void;
}

function ChoiceRow<C extends FormCollection>({ isPending, onPress, ...tagged }: ChoiceRowProps<C>) {
  const context = useSummaryContext();
  const appearance = RECORD_APPEARANCES[tagged.collection];
  const color = useToneColor(appearance.area);
  const [title = '', ...details] = RECORD_TYPES[tagged.collection].describe(tagged.record, context);
  const timeText =
    isEntry(tagged) && context.format.formatTime(getEntryTime(tagged), tagged.record.timezone);
  return (
    <ListRow
      icon={isEntry(tagged) ? getEntryIcon(tagged) : appearance.icon}
      area={appearance.area}
      title={title}
      subtitle={joinDetails([...details, timeText])}
      accessory={isPending ? <ActivityIndicator color={color} /> : undefined}
      onPress={onPress}
    />
  );
}

function useChooseRecord() {
  const { api, replica } = useAccountSession();
  const origin = use(CardOriginContext);
  return useMutation({
    networkMode: 'always',
    async mutationFn(recordId: string) {
      if (!origin) throw new Error('ChoiceCard requires a CardOriginContext provider.');
      const params = { path: { id: origin.message.id, card_index: origin.cardIndex } };
      const request = { params, body: { recordId } };
      return readData(api.POST('/messages/{id}/cards/{card_index}/choice', request));
    },
    onSuccess: (records) => replica.mergeServerChanges({ records }),
  });
}
