import type { Alert } from '@errand/contract';
import type { Category, TaskStatus } from '@errand/domain';
import { formatAreaDay, formatAreaTime, t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Badge, ThemeIcon } from '@mantine/core';
import {
  FileText,
  HandHelping,
  HeartHandshake,
  type LucideIcon,
  Package,
  ShoppingBag,
  Sparkles,
  Video,
  Wrench,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { nowMs } from '@/data/client';
import type { Tone } from '@/ui/theme';

export const statusTones: Record<TaskStatus, Tone> = {
  draft: 'neutral',
  pending_review: 'warning',
  rejected: 'neutral',
  booked: 'warning',
  assigned: 'info',
  en_route: 'info',
  on_task: 'accent',
  completed: 'neutral',
  cancelled: 'neutral',
};

const categoryIcons: Record<Category, LucideIcon> = {
  shopping: ShoppingBag,
  pickup_drop: Package,
  repair_visit: Wrench,
  documents_queue: FileText,
  extra_hands: HandHelping,
  remote_visit: Video,
  companion: HeartHandshake,
  other: Sparkles,
};

export function taskHref({ id }: { id: string }): string {
  return `/tasks/${id}`;
}

export function alertWords(alerts: Alert[]): string {
  return alerts.map((alert) => tc(`alert.${alert}`)).join(' · ');
}

/** "Today, 10:00 am", by the clock that the instant carries, which is its area's. */
export function formatAreaMoment(instant: string): string {
  return t('common.dayAndTime', { day: formatAreaDay(instant, nowMs()), time: formatAreaTime(instant) });
}

export function StatusBadge({ status }: { status: TaskStatus }): ReactNode {
  return <Badge color={statusTones[status]}>{t(`status.${status}`)}</Badge>;
}

export function CategoryIcon({ category }: { category: Category }): ReactNode {
  const Icon = categoryIcons[category];
  return (
    <ThemeIcon variant="light" color="neutral" size={32}>
      <Icon size={16} />
    </ThemeIcon>
  );
}
