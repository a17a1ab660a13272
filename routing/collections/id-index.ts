import { NumberList } from "./number-list";

const INITIAL_SLOT_BIT_COUNT = 10;

/**
 * Assigns consecutive indices to integer ids of up to 53 bits. Unlike a `Map`, it
 * holds more than 2^24 ids and needs no JavaScript heap.
 */
export class IdIndex {
  private readonly ids = new NumberList(Float64Array);
  private slotBitCount = INITIAL_SLOT_BIT_COUNT;
  /** An open-addressing table of index + 1; 0 marks an empty slot. */
  private slots = new Int32Array(2 ** INITIAL_SLOT_BIT_COUNT);

  get size(): number {
    return this.ids.length;
  }

  /** Returns the index of `id`, assigning the next one if `id` is new. */
  add(id: number): number {
    if (this.size * 2 >= this.slots.length) this.growSlots();
    const slot = this.findSlot(id);
    if (this.slots[slot] === 0) {
      this.ids.push(id);
      this.slots[slot] = this.size;
    }
    return this.slots[slot] - 1;
  }

  /** Returns the index of `id`, or -1. */
  indexOf(id: number): number {
    return this.slots[this.findSlot(id)] - 1;
  }

  getId(index: number): number {
    return this.ids.values[index];
  }

  private findSlot(id: number): number {
    const { slots } = this;
    const ids = this.ids.values;
    const mask = slots.length - 1;
    // Eight consecutive ids get adjacent slots, which keeps a way's lookups in cache.
    const hash = Math.imul(id / 8, 0x9e3779b1) >>> (32 - this.slotBitCount);
    let slot = (hash + (id & 7)) & mask;
    while (slots[slot] !== 0 && ids[slots[slot] - 1] !== id) {
      slot = (slot + 1) & mask;
    }
    return slot;
  }

  private growSlots(): void {
    this.slots = new Int32Array(2 ** ++this.slotBitCount);
    for (let index = 0; index < this.size; index++) {
      this.slots[this.findSlot(this.getId(index))] = index + 1;
    }
  }
}
