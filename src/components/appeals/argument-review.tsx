import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { CheckRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import { resolveHeldSentence, type AppealDraft } from '@/domain/appeals';
import { formatCount } from '@/domain/plural';
import { SUGGESTED_CODE_LABEL } from '@/domain/tool';
import { useUpdateAppeal } from '@/hooks/appeals';

import type { AppealProps } from './appeal-route';

/** What the model wrote or suggested that is not in the letter until the user confirms it. */
export function ArgumentReview({ appeal }: AppealProps): ReactElement {
  const updateAppeal = useUpdateAppeal();
  const saveChanges = (changes: Partial<AppealDraft>) =>
    updateAppeal.mutate({ id: appeal.id, changes });
  const { argument, suggestedCodes } = appeal;
  const legalClaimCount = argument.filter(({ concern }) => concern?.kind === 'law').length;

  function setCodeConfirmed(index: number, isConfirmed: boolean): void {
    saveChanges({
      suggestedCodes: suggestedCodes.map((code, codeIndex) =>
        codeIndex === index ? { ...code, isConfirmed } : code,
      ),
    });
  }

  return (
    <>
      {argument.some(({ status }) => status === 'held') && (
        <Section title="Is this true?">
          {argument.map(
            ({ text, status, concern }, index) =>
              status === 'held' && (
                <Card key={index}>
                  <Text variant="input">“{text}”</Text>
                  <Caption color="warning">
                    The AI wrote “{concern?.text}”, which you didn’t give it. This sentence is not
                    in your letter.
                  </Caption>
                  <Row gap="sm">
                    <Button
                      fill
                      variant="secondary"
                      label="Leave out"
                      onPress={() => saveChanges(resolveHeldSentence(appeal, index, 'removed'))}
                    />
                    <Button
                      fill
                      variant="secondary"
                      label="True, add it"
                      onPress={() => saveChanges(resolveHeldSentence(appeal, index, 'accepted'))}
                    />
                  </Row>
                </Card>
              ),
          )}
        </Section>
      )}
      {legalClaimCount > 0 && (
        <Notice
          tone="neutral"
          icon="shield-checkmark"
          title={`${formatCount(legalClaimCount, 'legal claim')} left out`}
          message="AI can invent law. Your letter cites only rules that are built into Evenbill and apply to your coverage."
        />
      )}
      {suggestedCodes.length > 0 && (
        <Section title="Medical codes">
          <ListCard>
            {suggestedCodes.map(({ code, description, isConfirmed }, index) => (
              <CheckRow
                key={index}
                title={code}
                subtitle={description}
                isChecked={isConfirmed}
                onChange={(isChecked) => setCodeConfirmed(index, isChecked)}
              />
            ))}
          </ListCard>
          <Caption>Codes are {SUGGESTED_CODE_LABEL}. Check one to add it to the letter.</Caption>
        </Section>
      )}
    </>
  );
}
