/** A place in a setlist. It has a key of its own, since a song may be played twice. */
export interface Slot {
  key: string;
  songId: string;
}

/** A setlist's songs while they are being arranged. */
export interface RunningOrder {
  slots: Slot[];
  selectedKey?: string;
  /** The selected song is picked up, so a step moves it and not the selection. */
  isCarrying: boolean;
  slotsMade: number;
  /** A hold begins as a press, which has already stepped; this is where it stepped from. */
  beforeStep?: Pick<RunningOrder, 'slots' | 'selectedKey'>;
}

export type OrderAction =
  | { type: 'add'; songIds: readonly string[] }
  | { type: 'remove'; key: string }
  | { type: 'restore'; slot: Slot; index: number }
  | { type: 'move'; key: string; toIndex: number }
  | { type: 'select'; key: string | undefined }
  | { type: 'step'; by: 1 | -1 }
  | { type: 'toggleCarry' }
  | { type: 'hold' };

export function startOrder(songIds: readonly string[]): RunningOrder {
  return arrange({ slots: [], isCarrying: false, slotsMade: 0 }, { type: 'add', songIds });
}

export function selectedIndexOf({ slots, selectedKey }: RunningOrder): number {
  return slots.findIndex((slot) => slot.key === selectedKey);
}

function placed(slots: readonly Slot[], slot: Slot, index: number): Slot[] {
  const others = slots.filter((other) => other.key !== slot.key);
  others.splice(Math.max(index, 0), 0, slot);
  return others;
}

function stepped(order: RunningOrder, by: 1 | -1): RunningOrder {
  const toIndex = Math.min(Math.max(selectedIndexOf(order) + by, 0), order.slots.length - 1);
  return order.isCarrying && order.selectedKey
    ? arrange(order, { type: 'move', key: order.selectedKey, toIndex })
    : { ...order, selectedKey: order.slots[toIndex]?.key };
}

export function arrange({ beforeStep, ...order }: RunningOrder, action: OrderAction): RunningOrder {
  const { slots, selectedKey, slotsMade } = order;
  switch (action.type) {
    case 'add': {
      const added = action.songIds.map((songId, index) => ({
        key: `slot${slotsMade + index}`,
        songId,
      }));
      return { ...order, slots: [...slots, ...added], slotsMade: slotsMade + added.length };
    }
    case 'remove': {
      const rest = { ...order, slots: slots.filter((slot) => slot.key !== action.key) };
      return action.key === selectedKey ? arrange(rest, { type: 'select', key: undefined }) : rest;
    }
    case 'restore':
      return { ...order, slots: placed(slots, action.slot, action.index) };
    case 'move': {
      const slot = slots.find(({ key }) => key === action.key);
      return slot ? { ...order, slots: placed(slots, slot, action.toIndex) } : order;
    }
    case 'select':
      return { ...order, selectedKey: action.key, isCarrying: false };
    case 'step':
      return { ...stepped(order, action.by), beforeStep: { slots, selectedKey } };
    case 'toggleCarry':
      return selectedKey ? { ...order, isCarrying: !order.isCarrying } : stepped(order, 1);
    case 'hold':
      return arrange({ ...order, ...beforeStep }, { type: 'toggleCarry' });
  }
}
