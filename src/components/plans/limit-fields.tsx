import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { SwitchField } from '@/components/ui/switch-row';
import { MoneyField, PercentField } from '@/components/ui/text-field';

import type { PlanFormControl } from './plan-form';

type Props = {
  control: PlanFormControl;
  /** False for a plan that has not started, such as an enrollment candidate. */
  hasAmountsMet?: boolean;
};

export function FamilyFields({ control, hasAmountsMet = true }: Props): ReactElement {
  const isEnabled = useWatch({ control, name: 'family.isEnabled' });
  return (
    <Section title="Family">
      <ListCard>
        <SwitchField control={control} name="family.isEnabled" title="This plan covers a family" />
        {isEnabled && (
          <SwitchField
            control={control}
            name="family.isEmbedded"
            title="Each person has their own limits"
            subtitle="Called “embedded”. Turn it off if the whole family deductible comes first, as in many HSA plans."
          />
        )}
      </ListCard>
      {isEnabled && (
        <FieldRow>
          <MoneyField control={control} name="family.deductible" label="Family deductible" />
          <MoneyField control={control} name="family.oopMax" label="Family maximum" />
        </FieldRow>
      )}
      {isEnabled && hasAmountsMet && (
        <FieldRow>
          <MoneyField control={control} name="family.deductibleMet" label="Family deductible met" />
          <MoneyField control={control} name="family.oopMet" label="Family maximum met" />
        </FieldRow>
      )}
    </Section>
  );
}

export function OutOfNetworkFields({ control }: { control: PlanFormControl }): ReactElement {
  const isEnabled = useWatch({ control, name: 'outOfNetwork.isEnabled' });
  return (
    <Section title="Out of network">
      <ListCard>
        <SwitchField
          control={control}
          name="outOfNetwork.isEnabled"
          title="It has out-of-network terms"
        />
      </ListCard>
      {isEnabled && (
        <>
          <MoneyField
            control={control}
            name="outOfNetwork.deductible"
            label="Out-of-network deductible"
          />
          <PercentField
            control={control}
            name="outOfNetwork.coinsurance"
            label="Out-of-network coinsurance"
          />
          <MoneyField
            control={control}
            name="outOfNetwork.oopMax"
            label="Out-of-network maximum"
            hint="Leave it blank if there is none."
          />
          <FieldRow>
            <MoneyField
              control={control}
              name="outOfNetwork.deductibleMet"
              label="Met of that deductible"
            />
            <MoneyField control={control} name="outOfNetwork.oopMet" label="Met of that maximum" />
          </FieldRow>
        </>
      )}
    </Section>
  );
}
