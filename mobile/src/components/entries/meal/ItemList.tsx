import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';

import { ItemEditor } from './ItemEditor';
import { RowList } from './RowList';
import type { MealItemsApi } from './useMealItems';

export function ItemList({ items, onAddFood }: { items: MealItemsApi; onAddFood(): void }) {
  const { t } = useTranslation();
  const { drafts } = items;
  return (
    <RowList>
      {drafts.map((draft) => (
        <ItemEditor
          key={draft.key}
          draft={draft}
          isExpanded={draft.key === items.expandedKey}
          shouldFocus={draft.key === items.focusedKey}
          isOnlyItem={drafts.length === 1}
          isSubmitted={items.isSubmitted}
          onToggle={() => items.toggleDraft(draft.key)}
          onChange={items.replaceDraft}
          onRemove={() => items.removeDraft(draft.key)}
        />
      ))}
      <Row style={styles.addRow}>
        <Button
          variant="text"
          tone="meal"
          icon="plus"
          label={t('foods.addFood')}
          onPress={onAddFood}
        />
      </Row>
    </RowList>
  );
}

const styles = StyleSheet.create({
  addRow: { marginLeft: -spacing.sm, paddingVertical: spacing.xs },
});
