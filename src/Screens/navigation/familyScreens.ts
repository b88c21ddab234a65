export { AddChildScreen, EditChildScreen } from '../family/ChildProfile/ChildProfileScreens';
export { BookingConfirmedScreen } from '../family/BookingConfirmed/BookingConfirmedScreen';
export { FindTherapistScreen } from '../family/FindTherapist/FindTherapistScreen';
export { ParentHomeScreen } from '../family/ParentHome/ParentHomeScreen';
export { TherapistDetailScreen } from '../family/TherapistDetail/TherapistDetailScreen';
