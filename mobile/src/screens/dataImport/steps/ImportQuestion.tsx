import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { ChoiceCard } from '@/components/profile/ChoiceCard';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Column } from '@/components/ui/Stack';

import type { ImportFields } from '../importRequests';

const QUESTIONS = {
  import_weight_unit_required: {
    field: 'weightUnit',
    choices: [
      { value: 'kg', icon: 'weight-kilogram' },
      { value: 'lb', icon: 'weight-pound' },
    ],
  },
  import_distance_unit_required: {
    field: 'distanceUnit',
    choices: [
      { value: 'km', icon: 'map-marker-distance' },
      { value: 'mi', icon: 'road-variant' },
    ],
  },
  import_date_order_required: {
    field: 'dateOrder',
    choices: [
      { value: 'dmy', icon: 'calendar-today' },
      { value: 'mdy', icon: 'calendar-month-outline' },
      { value: 'ymd', icon: 'calendar-range' },
    ],
  },
} as const;

type QuestionFailure = Failure & { code: keyof typeof QUESTIONS };

export function isQuestionFailure(failure: Failure): failure is QuestionFailure {
  return failure.code in QUESTIONS;
}

interface ImportQuestionProps {
  failure: QuestionFailure;
  onAnswer(answer: Partial<ImportFields>): Promise<void>;
}

/** No choice is preselected, because a wrong one would misread every row. */
export function ImportQuestion({ failure, onAnswer }: ImportQuestionProps) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<string>();
  const { field, choices } = QUESTIONS[failure.code];
  const { example } = failure.parameters;
  return (
    <StackScreen
      area="profile"
      footer={
        <Button
          label={t('common.continue')}
          tone="profile"
          isDisabled={answer === undefined}
          onPress={() => onAnswer({ [field]: answer })}
        />
      }
    >
      <ScreenIntroduction
        title={t(`dataImport.questions.${field}.title`)}
        message={t(`dataImport.questions.${field}.message`, { example })}
      />
      <Column gap="sm" role="radiogroup">
        {choices.map(({ value, icon }) => (
          <ChoiceCard
            key={value}
            role="radio"
            layout="row"
            area="profile"
            picture={<IconBadge icon={icon} area="profile" />}
            label={t(`dataImport.answers.${value}`)}
            isSelected={value === answer}
            onPress={() => setAnswer(value)}
          />
        ))}
      </Column>
    </StackScreen>
  );
}
