import type { PartnerCard } from '@errand/contract';
import type { ReactNode } from 'react';
import { usePhoto } from '@/data/photos';
import { Avatar } from '@/ui';

export function PartnerAvatar({ partner, size }: { partner: PartnerCard; size?: number }): ReactNode {
  return <Avatar name={partner.name} photoUrl={usePhoto(partner.photoId, 'thumbnail').data} size={size} />;
}
