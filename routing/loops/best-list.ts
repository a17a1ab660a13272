/** Keeps the `capacity` items with the lowest scores, in ascending order of score. */
export class BestList<Item> {
  readonly items: Item[] = [];
  private readonly scores: number[] = [];

  constructor(private readonly capacity: number) {}

  addItem(item: Item, score: number): void {
    const { items, scores, capacity } = this;
    if (scores.length === capacity && score >= scores[capacity - 1]) return;
    let index = Math.min(scores.length, capacity - 1);
    for (; index > 0 && scores[index - 1] > score; index--) {
      scores[index] = scores[index - 1];
      items[index] = items[index - 1];
    }
    scores[index] = score;
    items[index] = item;
  }
}
