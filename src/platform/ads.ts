import type { ComponentType } from 'react';

export type AdSlotId = 'documents-list' | 'contacts-list' | 'calendar-list';

/** An ad is given its slot id and nothing else. */
export type AdSlot = ComponentType<{ slotId: AdSlotId }>;
