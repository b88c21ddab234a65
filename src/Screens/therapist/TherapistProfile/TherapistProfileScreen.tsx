import { useWatch } from 'react-hook-form';
import { PHOTO_UNSAVED, PhotoField, usePhotoChoice } from '../../../components/files/PhotoField';
import { TooShort } from '../../../components/hours/TooShort';
import { useLeaveGuard } from '../../../components/navigation/useLeaveGuard';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useHeld } from '../../../components/requests/useHeld';
import { supportAreaOptions, therapyOptions } from '../../../components/therapists/therapies';
import { ChoiceField } from '../../../components/ui/form/Choices';
import { LinesField } from '../../../components/ui/form/LinesField';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { TextField } from '../../../components/ui/form/TextField';
import { useRevisedForm } from '../../../components/ui/form/useRevisedForm';
import { Loaded } from '../../../components/ui/Loaded';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { useToast } from '../../../components/ui/ToastProvider';
import { t } from '../../../locales/messages';
import {
  useMyAvailabilityQuery,
  useMyProfileQuery,
  useSaveProfileMutation,
} from '../../../store/endpoints/therapists';
import { useAsk } from '../../../store/hooks';
import { sessionLengths, therapistRoutes, type PrivateProfile } from '../../../types/therapists';
import { lengthLabel, profileForm, profileShape, revisedProfile } from './profileForm';

export function TherapistProfileScreen() {
  const profile = useHeld(useMyProfileQuery());
  return <Loaded query={profile}>{(data) => <ProfileEditor profile={data} />}</Loaded>;
}

function ProfileEditor({ profile }: { profile: PrivateProfile }) {
  const navigator = useNavigator();
  const toast = useToast();
  const [save] = useSaveProfileMutation();
  const ask = useAsk();
  const hours = useMyAvailabilityQuery().currentData?.items;
  const photo = usePhotoChoice(profile.photoUrl);
  const { form, submission, adopt, changes } = useRevisedForm({
    schema: profileForm,
    shape: profileShape,
    latest: revisedProfile(profile),
    fetchLatest: () => ask(therapistRoutes.myProfile, {}).then(revisedProfile),
    async save(values, baseRevision): Promise<void> {
      adopt(revisedProfile(await save({ body: { ...values, baseRevision } }).unwrap()));
      await photo.save();
      toast(t('Profile saved.'));
      leave(navigator.goBack);
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const leave = useLeaveGuard(isDirty || photo.isDirty, isDirty ? undefined : t(PHOTO_UNSAVED));
  const sessionMinutes = useWatch({ control, name: 'sessionMinutes' });
  const action = profile.status === 'rejected' ? t('Save and apply again') : t('Save profile');

  return (
    <Page footer={<SubmitButton label={action} submission={submission} />}>
      {changes}
      <PhotoField
        choice={photo}
        name={profile.displayName}
        hint={t('Families see this photo before they book.')}
      />
      <ChoiceField
        control={control}
        name="therapyTypes"
        label={t('Therapies you offer')}
        options={therapyOptions()}
      />
      <ChoiceField
        control={control}
        name="supportAreas"
        label={t('Support areas')}
        options={supportAreaOptions()}
      />
      <ChoiceField
        control={control}
        name="sessionMinutes"
        label={t('Session length')}
        hint={t('Sessions that are already booked keep their length.')}
        options={sessionLengths.map((value) => ({ value, label: lengthLabel(value) }))}
      />
      <TooShort blocks={hours} sessionMinutes={sessionMinutes} />
      <TextField
        control={control}
        name="bio"
        label={t('About you')}
        hint={t('Families read this before they book.')}
        multiline
      />
      {profile.verified && (
        <Notice
          kind="warning"
          message={t(
            'Changing your qualifications removes your verified badge until the school has checked them again.',
          )}
        />
      )}
      <LinesField
        control={control}
        name="qualifications"
        label={t('Qualifications')}
        lineLabel={(number) => t('Qualification {number, number}', { number })}
        removeLabel={(number) => t('Remove qualification {number, number}', { number })}
        addLabel={(count) => (count ? t('Add another qualification') : t('Add a qualification'))}
        max={20}
      />
      <TextField
        control={control}
        name="languages"
        label={t('Languages')}
        hint={t('With commas between them, such as English, Spanish.')}
      />
    </Page>
  );
}
