import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { ItemEditor } from './ItemEditor';
import { ListActions } from './ListActions';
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
      <ListActions>
        <Button
          variant="text"
          tone="meal"
          icon="plus"
          label={t('foods.addFood')}
          onPress={onAddFood}
        />
      </ListActions>
    </RowList>
  );
}
