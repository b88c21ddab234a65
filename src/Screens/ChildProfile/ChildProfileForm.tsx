import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { ChoiceField } from '../../components/form/Choices';
import { DateField } from '../../components/form/DateField';
import { LinesField } from '../../components/form/LinesField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useToast } from '../../components/ToastProvider';
import {
  useAddChildMutation,
  useDeleteChildMutation,
  useEditChildMutation,
} from '../../store/children';
import { useNow } from '../../store/hooks';
import { MAX_ACTIVE_GOALS, type Child } from '../../types/children';
import { PhotoField, usePhotoChoice } from '../shared/files/PhotoField';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useNavigator } from '../shared/useNavigator';
import { childForm, COMMON_CONDITIONS, toChildValues } from './childForm';

export function ChildProfileForm({ child }: { child?: Child }) {
  const navigator = useNavigator();
  const confirm = useConfirm();
  const toast = useToast();
  const [add, addition] = useAddChildMutation();
  const [edit] = useEditChildMutation();
  const [remove, removal] = useDeleteChildMutation();
  const [newId] = useState(() => uuid());

  const form = useForm({
    resolver: zodResolver(childForm(child, useNow())),
    defaultValues: toChildValues(child),
  });
  const { control, formState } = form;
  const photo = usePhotoChoice(child?.photoUrl);
  const leave = useLeaveGuard(formState.isDirty || photo.isDirty);
  const name = useWatch({ control, name: 'name' });

  const submission = useSubmit(form, async ({ goals, ...profile }) => {
    // Untouched goals are not sent, which would drop one that a therapist has just added.
    const goalsChanged =
      JSON.stringify(form.getValues('goals')) !== JSON.stringify(formState.defaultValues?.goals);
    // A new child is already stored if only the photo failed last time.
    const stored = child ?? addition.data;
    const { id } = await (
      stored
        ? edit({ params: { id: stored.id }, body: goalsChanged ? { ...profile, goals } : profile })
        : add({ body: { ...profile, goals, id: newId } })
    ).unwrap();
    await photo.save(id);
    toast('Profile saved.');
    leave(navigator.goBack);
  });

  async function deleteProfile({ id, name }: Child): Promise<void> {
    const sure = await confirm({
      title: `Delete ${name}'s profile?`,
      message:
        'All coming sessions are cancelled, even those in the next 24 hours, and the therapists will see that. Goals, scores, notes and files are removed for good.',
      yes: 'Delete profile',
      no: 'Keep it',
    });
    if (!sure || (await remove({ params: { id } })).error) return;
    toast('Profile deleted.');
    leave(navigator.goBack);
  }

  const conditions = [...new Set([...COMMON_CONDITIONS, ...(child?.conditions ?? [])])];

  return (
    <Page footer={<SubmitButton label="Save" submission={submission} />}>
      <TextField control={control} name="name" label="Child's name" autoCapitalize="words" />
      <PhotoField
        choice={photo}
        name={name}
        hint="Only you and your child's therapists see this photo."
      />
      <DateField
        control={control}
        name="dateOfBirth"
        label="Date of birth"
        hint="For example, 27 3 2020."
      />
      <ChoiceField
        control={control}
        name="conditions"
        label="Conditions"
        hint="Optional. Choose any that apply."
        options={conditions.map((value) => ({ value, label: value }))}
      />
      <TextField
        control={control}
        name="notes"
        label="Other conditions and notes"
        hint="Optional. Anything a therapist should know, such as what calms or upsets your child."
        multiline
      />
      <LinesField
        control={control}
        name="goals"
        label="Goals"
        hint='Optional. Therapists score each from 0 to 10. For example, "Ask for help with words".'
        noun="goal"
        max={MAX_ACTIVE_GOALS}
      />
      <Notice kind="error" message={removal.error?.message} />
      {child && (
        <Button
          kind="danger"
          icon={Trash}
          label="Delete this profile"
          busy={removal.isLoading}
          onPress={() => deleteProfile(child)}
        />
      )}
    </Page>
  );
}
