import type { Category } from '@errand/domain';
import type { IconName } from '@/ui';

export const categoryIcons: Record<Category, IconName> = {
  shopping: 'shopping-bag',
  pickup_drop: 'package',
  repair_visit: 'wrench',
  documents_queue: 'file-text',
  extra_hands: 'hand-helping',
  remote_visit: 'video',
  companion: 'heart-handshake',
  other: 'sparkles',
};
