import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { AccountFormState } from '@/hooks/useAccountForm';

/** A submit button, preceded by the error message of the last submission. */
export function SubmitButton({
  label,
  form,
}: {
  label: string;
  form: AccountFormState;
}): ReactNode {
  return (
    <>
      {!!form.errorMessage && <Banner status="error" message={form.errorMessage} />}
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
