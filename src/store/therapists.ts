import { availabilityRoutes } from '../types/availability';
import { therapistRoutes } from '../types/therapists';
import { api, read, readPages, write } from './api';
import { withSaved } from './offline/withSaved';

export const therapistsApi = api.injectEndpoints({
  endpoints: (build) => ({
    myProfile: read(build, () => therapistRoutes.myProfile, ['Therapists']),
    saveProfile: write(build, () => therapistRoutes.saveProfile, ['Therapists']),
    findTherapists: readPages(build, () => therapistRoutes.findTherapists, ['Therapists']),
    therapist: read(build, () => therapistRoutes.therapist, ['Therapists']),
    allTherapists: readPages(build, () => therapistRoutes.allTherapists, ['Therapists']),
    therapistForReview: read(build, () => therapistRoutes.therapistForReview, ['Therapists']),
    reviewTherapist: write(build, () => therapistRoutes.reviewTherapist, [
      'Therapists',
      'Bookings',
    ]),
    myAvailability: read(build, () => availabilityRoutes.myAvailability, ['Hours']),
    saveAvailability: write(build, () => availabilityRoutes.saveAvailability, [
      'Hours',
      'Therapists',
      'TimeOff',
    ]),
    slots: read(build, () => availabilityRoutes.slots, ['Slots']),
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
