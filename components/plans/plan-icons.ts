import type { IconName } from '@/components/ui/icon';
import type { Plan } from '@/lib/api/plans';

export const PLAN_ICONS: Record<Plan['category'], IconName> = {
  meeting: 'groups',
  meal: 'restaurant',
  appointment: 'event',
  flight: 'flight-takeoff',
  hotel: 'hotel',
  restaurant: 'restaurant',
  train: 'train',
  bus: 'directions-bus',
  car: 'directions-car',
  ticket: 'confirmation-number',
  other: 'event',
};
