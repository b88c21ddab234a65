import { availabilityRoutes } from '../../types/availability';
import { therapistRoutes } from '../../types/therapists';
import { api, read, readPages, write } from './api';
import { withSaved } from './withSaved';

export const therapistsApi = api.injectEndpoints({
  endpoints: (build) => ({
    myProfile: read(build, therapistRoutes.myProfile, ['therapists']),
    saveProfile: write(build, therapistRoutes.saveProfile, ['therapists']),
    findTherapists: readPages(build, therapistRoutes.findTherapists, ['therapists']),
    therapist: read(build, therapistRoutes.therapist, ['therapists']),
    allTherapists: readPages(build, therapistRoutes.allTherapists, ['therapists']),
    therapistForReview: read(build, therapistRoutes.therapistForReview, ['therapists']),
    reviewTherapist: write(build, therapistRoutes.reviewTherapist, ['therapists', 'bookings']),
    myAvailability: read(build, availabilityRoutes.myAvailability, ['hours']),
    saveAvailability: write(build, availabilityRoutes.saveAvailability, [
      'hours',
      'therapists',
      'timeOff',
    ]),
    slots: read(build, availabilityRoutes.slots, ['slots']),
  }),
});

export const {
  useSaveProfileMutation,
  useFindTherapistsInfiniteQuery,
  useTherapistQuery,
  useAllTherapistsInfiniteQuery,
  useTherapistForReviewQuery,
  useReviewTherapistMutation,
  useMyAvailabilityQuery,
  useSaveAvailabilityMutation,
  useSlotsQuery,
} = therapistsApi;

export const useMyProfileQuery = withSaved(
  therapistsApi.useMyProfileQuery,
  (saved) => saved.profile,
);
