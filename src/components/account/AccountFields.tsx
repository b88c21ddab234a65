import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../locales/messages';
import { Field } from '../ui/form/Field';
import { Input } from '../ui/form/Input';
import { TextField, type Bound } from '../ui/form/TextField';
import { IconButton } from '../ui/IconButton';
import { MIN_TARGET } from '../ui/theme';

type Props<Values extends FieldValues> = Omit<Bound<Values>, 'label'> & {
  label?: string;
  onSubmit?: () => void;
};

export function EmailField<Values extends FieldValues>({ onSubmit, ...bound }: Props<Values>) {
  return (
    <TextField
      label={t('Email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
      {...bound}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  label = t('Password'),
  isNew,
  hint = isNew ? t('At least 8 characters.') : undefined,
  onSubmit,
  ...bound
}: Props<Values> & { isNew?: boolean }) {
  const { field, fieldState } = useController(bound);
  const [shown, setShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={{ justifyContent: 'center' }}>
        <Input
          label={label}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
          invalid={fieldState.invalid}
          secureTextEntry={!shown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          style={{ paddingEnd: MIN_TARGET }}
        />
        <View style={{ position: 'absolute', end: 2 }}>
          <IconButton
            icon={shown ? EyeOff : Eye}
            label={shown ? t('Hide what you typed') : t('Show what you typed')}
            repeats
            onPress={() => setShown(!shown)}
          />
        </View>
      </View>
    </Field>
  );
}
