import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  fitsPinnedLimit,
  getCategory,
  isPinned,
  SELECTABLE_CATEGORIES,
  type Memory,
} from '@/domain/chat/memories';
import { foldText } from '@/domain/text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import { closeSheet, openSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { CATEGORY_ICONS } from './categoryIcons';

/** Edits `memory`, or adds a fact without it. */
export function openMemoryForm(memory?: Memory): void {
  openSheet(<MemoryForm memory={memory} />);
}

function MemoryForm({ memory }: { memory?: Memory }) {
  const { t } = useTranslation();
  const { control, saveMemory } = useMemoryForm(memory);
  const { field } = useController({ control, name: 'category' });
  return (
    <>
      <SheetTitle
        title={t(memory ? 'memories.editTitle' : 'memories.addTitle')}
        badge={{ icon: CATEGORY_ICONS[field.value], area: 'coach' }}
      />
      <FormTextField
        control={control}
        name="fact"
        label={t('memories.factLabel')}
        placeholder={t('memories.factPlaceholder')}
        autoFocus={!memory}
        multiline
        scrollEnabled={false}
        style={styles.fact}
      />
      <Column gap="xs">
        <Row wrap role="radiogroup" aria-label={t('memories.categoryLabel')} style={styles.chips}>
          {SELECTABLE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              icon={CATEGORY_ICONS[category]}
              label={t(`memories.categories.${category}`)}
              isSelected={category === field.value}
              onPress={() => field.onChange(category)}
            />
          ))}
        </Row>
        <Text variant="caption" tone="textMuted">
          {t(isPinned({ category: field.value }) ? 'memories.pinnedHint' : 'memories.otherHint')}
        </Text>
      </Column>
      <SheetFooter>
        <Button label={t('common.save')} onPress={saveMemory} />
      </SheetFooter>
    </>
  );
}

function useMemoryForm(memory?: Memory) {
  const { t } = useTranslation();
  const { buildTextSchema } = useFieldSchemas();
  const { confirmOverwrite, saveRecord } = useWrites();
  const { clock, device } = useServices();
  const [id] = useState(() => memory?.id ?? device.createUuid());
  const memories = useRecords('memories');
  const others = memories.filter((other) => other.id !== id);

  const schema = z
    .object({
      fact: buildTextSchema(bounds.MemoryWrite.fact).refine(
        (fact) => !others.some((other) => foldText(other.fact) === foldText(fact)),
        t('memories.duplicate'),
      ),
      category: z.enum([...SELECTABLE_CATEGORIES, 'unclassified']),
    })
    .refine((fields) => fitsPinnedLimit(memories, [...others, fields]), {
      path: ['fact'],
      error: t('errors.memory_full'),
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    // A new fact starts pinned, so that an allergy is kept even if no category is picked.
    defaultValues: { fact: memory?.fact ?? '', category: getCategory(memory ?? {}) },
  });
  useDiscardGuard(formState.isDirty);

  const saveMemory = handleSubmit(async (fields) => {
    if (memory && !formState.isDirty) return closeSheet();
    if (memory && !(await confirmOverwrite('memories', memory))) return;
    const createdAt = memory?.createdAt ?? clock.getTime().toISOString();
    const sourceMessageId = memory?.sourceMessageId ?? null;
    if (await saveRecord('memories', { id, createdAt, sourceMessageId, ...fields })) closeSheet();
  });
  return { control, saveMemory };
}

const styles = StyleSheet.create({
  fact: { paddingVertical: spacing.md },
  chips: { columnGap: spacing.sm },
});
