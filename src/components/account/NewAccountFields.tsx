import type { Control, FieldValues, Path } from 'react-hook-form';
import { t } from '../../locales/messages';
import { TextField } from '../ui/form/TextField';
import { EmailField, PasswordField } from './AccountFields';

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  onSubmit: () => void;
}

export function NewAccountFields<
  Values extends { displayName: string; email: string; password: string },
>({ control, onSubmit }: Props<Values>) {
  const field = (name: keyof Values) => ({ control, name: name as Path<Values> });
  return (
    <>
      <TextField
        {...field('displayName')}
        label={t('Your name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField {...field('email')} />
      <PasswordField {...field('password')} isNew onSubmit={onSubmit} />
    </>
  );
}
