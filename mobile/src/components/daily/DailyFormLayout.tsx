import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { Text } from '@/components/ui/Text';
import type { EditableCollection } from '@/sync/writes/writes';
import type { Area } from '@/theme/palettes';

import { DateChipTitle } from './DateChipTitle';
import type { DailyEditor } from './useDailyEditor';
import { DeleteRecordButton } from '../entries/DeleteRecordButton';

interface DailyFormLayoutProps<C extends EditableCollection> {
  editor: DailyEditor<C>;
  title: string;
  area: Area;
  /** Says what to fill in, after an attempt to save an empty form. */
  emptyMessage: string | undefined;
  onSave(): void;
  children: ReactNode;
}

export function DailyFormLayout<C extends EditableCollection>(props: DailyFormLayoutProps<C>) {
  const { t } = useTranslation();
  const { collection, record, today, date, dateError, setDate, wasSavedEmpty } = props.editor;
  return (
    <>
      <DateChipTitle
        today={today}
        title={props.title}
        date={date}
        error={dateError}
        onChange={setDate}
        accessory={record && <DeleteRecordButton collection={collection} record={record} />}
      />
      {props.children}
      <SheetFooter>
        {wasSavedEmpty && props.emptyMessage !== undefined && (
          <Text variant="label" tone="danger" role="alert" align="center">
            {props.emptyMessage}
          </Text>
        )}
        <Button label={t('common.save')} tone={props.area} onPress={props.onSave} />
      </SheetFooter>
    </>
  );
}
