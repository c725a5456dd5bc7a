import { PRIVACY_EFFECTIVE_DATE, TERMS_EFFECTIVE_DATE } from '@/api/generated/constants';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import type { IconName } from '@/components/ui/Icon';
import type { LocalDate } from '@/domain/dates';
import type * as catalog from '@/i18n/catalog';
import type { Area } from '@/theme/palettes';

import { CITATIONS, type Citation } from './citations';

export type LegalDocumentName = 'privacy' | 'terms' | 'sources';

/** The i18n key of a `{ title, body }` pair, such as `privacy.retention`. */
type SectionKey = {
  [
    Name in LegalDocumentName
  ]: `${Name}.${Exclude<keyof (typeof catalog)[Name]['en'] & string, 'title' | 'summary'>}`;
}[LegalDocumentName];

export interface LegalSection {
  textKey: SectionKey;
  icon: IconName;
  area: Area;
  citations?: Citation[];
}

interface LegalDocument {
  effectiveDate?: LocalDate;
  sections: LegalSection[];
}

export const LEGAL_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  privacy: {
    effectiveDate: PRIVACY_EFFECTIVE_DATE,
    sections: [
      { textKey: 'privacy.storedData', icon: 'database-outline', area: 'profile' },
      { textKey: 'privacy.purpose', icon: 'target', area: 'goal' },
      { textKey: 'privacy.ai', icon: 'creation', area: 'coach' },
      { textKey: 'privacy.healthApp', icon: 'heart-outline', area: 'cycle' },
      { textKey: 'privacy.recipients', icon: 'account-group-outline', area: 'water' },
      { textKey: 'privacy.retention', icon: 'clock-outline', area: 'weight' },
      { textKey: 'privacy.rights', icon: 'shield-check-outline', area: 'meal' },
    ],
  },
  terms: {
    effectiveDate: TERMS_EFFECTIVE_DATE,
    sections: [
      { textKey: 'terms.eligibility', icon: 'account-outline', area: 'profile' },
      { textKey: 'terms.medical', icon: 'stethoscope', area: 'water' },
      { textKey: 'terms.accuracy', icon: 'approximately-equal', area: 'coach' },
      { textKey: 'terms.subscriptions', icon: 'autorenew', area: 'fasting' },
      { textKey: 'terms.content', icon: 'notebook-outline', area: 'goal' },
      { textKey: 'terms.ending', icon: 'door-open', area: 'weight' },
    ],
  },
  sources: {
    sections: [
      {
        textKey: 'sources.calories',
        icon: 'fire',
        area: 'coach',
        citations: [CITATIONS.restingEnergy, CITATIONS.energyDeficit],
      },
      {
        textKey: 'sources.macros',
        icon: 'chart-donut',
        area: 'profile',
        citations: [CITATIONS.macros],
      },
      {
        textKey: 'sources.foods',
        ...RECORD_APPEARANCES.meals,
        citations: [CITATIONS.foods, CITATIONS.products],
      },
      {
        textKey: 'sources.workouts',
        ...RECORD_APPEARANCES.workouts,
        citations: [CITATIONS.activities],
      },
      { textKey: 'sources.water', ...RECORD_APPEARANCES.water, citations: [CITATIONS.water] },
      {
        textKey: 'sources.cycle',
        ...RECORD_APPEARANCES.cycleDays,
        citations: [CITATIONS.fertileWindow],
      },
      { textKey: 'sources.fasting', ...RECORD_APPEARANCES.fasts, citations: [CITATIONS.fasting] },
    ],
  },
};
