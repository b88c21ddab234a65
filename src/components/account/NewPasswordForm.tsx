import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../ui/form/useSubmit';
import { accountRoutes } from '../../types/accounts';
import { NewPasswordPage } from './NewPasswordPage';

interface Props {
  onSave: (password: string) => Promise<unknown>;
  doubt: string | undefined;
  children?: ReactNode;
}

/** The page that replaces a forgotten password. */
export function NewPasswordForm({ onSave, ...page }: Props) {
  const form = useForm({
    resolver: zodResolver(accountRoutes.resetPassword.body.omit({ token: true })),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(form, ({ password }) => onSave(password));

  return <NewPasswordPage control={form.control} submission={submission} {...page} />;
}
