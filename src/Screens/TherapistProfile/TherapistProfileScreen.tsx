import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ChoiceField } from '../../components/form/Choices';
import { titlesOf } from '../../components/form/formSchemas';
import { LinesField, toLines } from '../../components/form/LinesField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useToast } from '../../components/ToastProvider';
import { supportAreaOptions, therapyOptions } from '../../components/wording/therapies';
import { useMyProfileQuery, useSaveProfileMutation } from '../../store/therapists';
import { profileInput, sessionLengths, type PrivateProfile } from '../../types/therapists';
import { PhotoField, usePhotoChoice } from '../shared/files/PhotoField';
import { useLatestOnOpen } from '../shared/useLatestOnOpen';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useNavigator } from '../shared/useNavigator';
import { BadgeWarning } from './BadgeWarning';

const profileForm = profileInput.extend({
  qualifications: titlesOf(profileInput.shape.qualifications.element),
  languages: z
    .string()
    .transform((typed) => typed.split(/[,;，、،]/).filter((language) => language.trim()))
    .superRefine((languages, context) => {
      const issue = profileInput.shape.languages.safeParse(languages).error?.issues[0];
      if (issue) context.addIssue(issue.message);
    }),
});

const LENGTHS = sessionLengths.map((value) => ({ value, label: `${value} minutes` }));

export function TherapistProfileScreen() {
  const profile = useLatestOnOpen(useMyProfileQuery());
  return <Loaded query={profile}>{(data) => <Form profile={data} />}</Loaded>;
}

function Form({ profile }: { profile: PrivateProfile }) {
  const navigator = useNavigator();
  const toast = useToast();
  const [save] = useSaveProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: {
      ...profile,
      qualifications: toLines(profile.qualifications.length ? profile.qualifications : ['']),
      languages: profile.languages.join(', '),
    },
  });
  const { control } = form;
  const photo = usePhotoChoice(profile.photoUrl);
  const leave = useLeaveGuard(form.formState.isDirty || photo.isDirty);
  const submission = useSubmit(form, async (body) => {
    await photo.save();
    await save({ body }).unwrap();
    toast('Profile saved.');
    leave(navigator.goBack);
  });
  const action = profile.status === 'rejected' ? 'Save and apply again' : 'Save profile';

  return (
    <Page footer={<SubmitButton label={action} submission={submission} />}>
      <PhotoField
        choice={photo}
        name={profile.displayName}
        hint="Families see this photo before they book."
      />
      <ChoiceField
        control={control}
        name="therapyTypes"
        label="Therapies you offer"
        options={therapyOptions}
      />
      <ChoiceField
        control={control}
        name="supportAreas"
        label="Support areas"
        options={supportAreaOptions}
      />
      <ChoiceField
        control={control}
        name="sessionMinutes"
        label="Session length"
        hint="Sessions that are already booked keep their length."
        options={LENGTHS}
      />
      <TextField
        control={control}
        name="bio"
        label="About you"
        hint="Families read this before they book."
        multiline
      />
      <BadgeWarning profile={profile} />
      <LinesField
        control={control}
        name="qualifications"
        label="Qualifications"
        noun="qualification"
        max={20}
      />
      <TextField
        control={control}
        name="languages"
        label="Languages"
        hint="With commas between them, such as English, Spanish."
      />
    </Page>
  );
}
