import type { IconName } from '@/components/icon-set';
import type { Place } from '@/features/routing/routing.types';

const ICONS: Record<NonNullable<Place['kind']>, IconName> = {
  town: 'town',
  street: 'street',
  fuel: 'fuel',
  charger: 'charger',
  parking: 'parking',
  services: 'car',
  garage: 'repair',
  carWash: 'car',
  hospital: 'hospital',
  doctor: 'hospital',
  pharmacy: 'pharmacy',
  police: 'police',
  station: 'train',
  airport: 'airport',
  ferry: 'ferry',
  hotel: 'hotel',
  campsite: 'campsite',
  restaurant: 'food',
  cafe: 'cafe',
  pub: 'food',
  supermarket: 'shop',
  bakery: 'shop',
  cash: 'money',
  bank: 'money',
  post: 'post',
  toilets: 'toilets',
  school: 'school',
  library: 'landmark',
  museum: 'landmark',
  worship: 'landmark',
};

export const iconOf = ({ kind }: Place): IconName => (kind ? ICONS[kind] : 'place');
