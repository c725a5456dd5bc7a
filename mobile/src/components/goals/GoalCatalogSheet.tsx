import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import type { GoalProposal } from '@/domain/goals/goals';
import { closeSheet, openSheet } from '@/stores/overlays';

import { GOAL_APPEARANCES } from './goalAppearances';
import { GoalProposalForm } from './GoalProposalForm';

const BLANK_PROPOSAL: GoalProposal = {
  title: '',
  metric: 'manual',
  target: 1,
  targetRange: null,
  adjustment: null,
};

interface GoalCatalogSheetProps {
  catalog: GoalProposal[];
  onAdd(proposal: GoalProposal): void;
}

export function GoalCatalogSheet({ catalog, onAdd }: GoalCatalogSheetProps) {
  const { t } = useTranslation();

  function addProposal(proposal: GoalProposal): void {
    onAdd(proposal);
    closeSheet();
  }

  return (
    <>
      <SheetTitle title={t('goals.editor.add')} />
      <Section>
        <ListRow
          icon="pencil-outline"
          area="coach"
          title={t('goals.editor.writeOwn')}
          onPress={() => openSheet(<GoalProposalForm proposal={BLANK_PROPOSAL} onSave={onAdd} />)}
        />
        {catalog.map((proposal) => (
          <ListRow
            key={proposal.title}
            {...GOAL_APPEARANCES[proposal.metric]}
            title={proposal.title}
            subtitle={t(`goals.sources.${proposal.metric}`)}
            onPress={() => addProposal(proposal)}
          />
        ))}
      </Section>
    </>
  );
}
