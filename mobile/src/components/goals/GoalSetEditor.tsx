import { useTranslation } from 'react-i18next';

import { MAX_GOALS_PER_SET } from '@/api/generated/constants';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { GoalProposal } from '@/domain/goals/goals';
import { isSameGoal } from '@/domain/goals/proposalEdits';
import { openSheet } from '@/stores/overlays';
import { sizes } from '@/theme/tokens';

import { GOAL_APPEARANCES } from './goalAppearances';
import { GoalCatalogSheet } from './GoalCatalogSheet';
import { GoalProposalForm } from './GoalProposalForm';

const ADJUSTMENT_ICONS = { harder: 'trending-up', same: 'repeat', easier: 'feather' } as const;

interface GoalSetEditorProps {
  proposals: GoalProposal[];
  catalog: GoalProposal[];
  onChange(proposals: GoalProposal[]): void;
}

/** Edits, adds and removes proposed goals. The set always keeps 1 to 3 of them. */
export function GoalSetEditor({ proposals, catalog, onChange }: GoalSetEditorProps) {
  const { t } = useTranslation();

  function openProposalForm(proposal: GoalProposal): void {
    const others = proposals.filter((other) => other !== proposal);
    openSheet(
      <GoalProposalForm
        proposal={proposal}
        onSave={(edited) =>
          onChange(proposals.map((other) => (other === proposal ? edited : other)))
        }
        onRemove={others.length > 0 ? () => onChange(others) : undefined}
      />,
    );
  }

  function openCatalog(): void {
    openSheet(
      <GoalCatalogSheet
        catalog={catalog.filter((item) => !proposals.some((other) => isSameGoal(item, other)))}
        onAdd={(proposal) => onChange([...proposals, proposal])}
      />,
    );
  }

  return (
    <>
      {proposals.map((proposal, index) => (
        <ProposalCard key={index} proposal={proposal} onPress={() => openProposalForm(proposal)} />
      ))}
      {proposals.length < MAX_GOALS_PER_SET && (
        <Button
          label={t('goals.editor.add')}
          icon="plus"
          variant="outlined"
          tone="text"
          onPress={openCatalog}
        />
      )}
    </>
  );
}

export function GoalSetSkeleton() {
  return (
    <>
      <Skeleton height={sizes.ring.md} />
      <Skeleton height={sizes.ring.md} />
    </>
  );
}

function ProposalCard({ proposal, onPress }: { proposal: GoalProposal; onPress(): void }) {
  const { t } = useTranslation();
  const { title, metric, adjustment } = proposal;
  const { area, icon } = GOAL_APPEARANCES[metric];
  return (
    <Touchable aria-label={t('goals.editor.edit', { title })} onPress={onPress}>
      <Card area={area}>
        <Row gap="md">
          <IconBadge icon={icon} area={area} size="md" />
          <Column grow gap="xs" align="flex-start">
            <Text variant="heading">{title}</Text>
            {adjustment ? (
              <Badge
                label={t(`goals.adjustments.${adjustment}`)}
                area={area}
                icon={ADJUSTMENT_ICONS[adjustment]}
              />
            ) : (
              <Text variant="caption" tone="textMuted">
                {t(`goals.sources.${metric}`)}
              </Text>
            )}
          </Column>
          <Icon name="pencil-outline" tone={area} />
        </Row>
      </Card>
    </Touchable>
  );
}
