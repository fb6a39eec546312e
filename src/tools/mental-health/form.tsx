import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { PlanField } from '@/components/plans/plan-field';
import { Chip } from '@/components/ui/chips';
import { Disclosure } from '@/components/ui/disclosure';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { MoneyField, TextField } from '@/components/ui/text-field';
import {
  containsCrisisLanguage,
  DEFAULT_VISIT_CENTS,
  getSuggestedQuestions,
} from '@/domain/mental-health';
import { formatMoneyShort } from '@/domain/money';
import { useCurrentPlan, usePlans } from '@/hooks/plans';
import { optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

import { RunForm } from '../run/run-form';
import type { ToolFormProps } from '../run/types';
import { CrisisLine } from './crisis-line';
import type { MentalHealthInput } from './types';
import { CRISIS_MESSAGE, CRISIS_TITLE } from './wording';

const schema = z.object({
  planId: z.string().min(1, 'Add your plan to see what therapy costs'),
  question: z
    .string()
    .trim()
    .min(3, 'Type a question, or tap one below')
    .max(600, 'Keep this to 600 characters or fewer'),
  visitCents: optionalMoneySchema.refine((cents) => cents !== 0, 'Enter a price above $0'),
});

export function MentalHealthForm({
  tool,
  params,
}: ToolFormProps<'mental_health', MentalHealthInput>): ReactElement {
  const plans = usePlans();
  const currentPlan = useCurrentPlan();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { planId: params.planId ?? currentPlan?.id ?? '', question: '', visitCents: '' },
  });
  const { control, formState, setValue } = form;
  const [planId, question] = useWatch({ control, name: ['planId', 'question'] });
  const plan = plans.find(({ id }) => id === planId);
  const suggestions = getSuggestedQuestions(plan);

  return (
    <RunForm
      tool={tool}
      form={form}
      schema={schema}
      buildInput={(values) =>
        plan ? { plan, question: values.question, visitCents: values.visitCents } : null
      }
      footer={<CrisisLine />}
    >
      <PlanField control={control} name="planId" />
      <TextField
        control={control}
        name="question"
        label="Your question"
        placeholder="Ask about therapy, medicine or addiction care"
        multiline
      />
      {containsCrisisLanguage(question) && (
        <Notice tone="violet" icon="heart" title={CRISIS_TITLE} message={CRISIS_MESSAGE} />
      )}
      {/* A tap replaces the question, so suggestions are hidden once the user types their own. */}
      {(question.trim() === '' || suggestions.includes(question)) && (
        <Row wrap gap="sm" style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={suggestion === question}
              onPress={() => setValue('question', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <Disclosure
        hint="Your therapist’s price"
        shouldOpen={formState.errors.visitCents !== undefined}
      >
        <MoneyField
          control={control}
          name="visitCents"
          label="Your therapist’s price for a visit"
          placeholder={toMoneyText(DEFAULT_VISIT_CENTS)}
          hint={`Without it, we assume ${formatMoneyShort(DEFAULT_VISIT_CENTS)}.`}
        />
      </Disclosure>
    </RunForm>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
