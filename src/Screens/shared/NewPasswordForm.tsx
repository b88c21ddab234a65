import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../../components/form/useSubmit';
import { accountRoutes } from '../../types/accounts';
import { NewPasswordPage } from './NewPasswordPage';

/** The page that replaces a forgotten password. */
export function NewPasswordForm({ onSave }: { onSave: (password: string) => Promise<unknown> }) {
  const form = useForm({
    resolver: zodResolver(accountRoutes.resetPassword.body.omit({ token: true })),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(form, ({ password }) => onSave(password));

  return <NewPasswordPage control={form.control} submission={submission} />;
}
