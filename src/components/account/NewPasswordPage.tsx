import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { t } from '../../locales/messages';
import { SubmitButton } from '../ui/form/SubmitButton';
import type { Bound } from '../ui/form/TextField';
import type { Submission } from '../ui/form/useSubmit';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { PasswordField } from './AccountFields';

interface Props<Values extends { password: string }> {
  control: Bound<Values>['control'];
  submission: Submission;
  /** Says that it is not known yet whether the password was saved. */
  doubt: string | undefined;
  /** Whatever is asked before the new password. */
  children?: ReactNode;
}

export function NewPasswordPage<Values extends { password: string }>({
  control,
  submission,
  doubt,
  children,
}: Props<Values>) {
  return (
    <Page
      footer={
        <>
          <Notice kind="warning" message={doubt} />
          <SubmitButton label={t('Save password')} submission={submission} />
        </>
      }
    >
      <Text>{t('Saving a new password signs you out on every other device.')}</Text>
      {children}
      <PasswordField
        control={control}
        name={'password' as Path<Values>}
        label={t('New password')}
        isNew
        onSubmit={submission.submit}
      />
    </Page>
  );
}
