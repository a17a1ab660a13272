/** Maps each topic to the set of its subscribers. */
export class TopicIndex<Subscriber> {
  private readonly subscribersByTopic = new Map<string, Set<Subscriber>>();

  /** Returns the function that removes `subscriber` again. */
  addSubscriber(subscriber: Subscriber, topics: string[]): () => void {
    for (const topic of topics) {
      const subscribers = this.subscribersByTopic.get(topic) ?? new Set();
      this.subscribersByTopic.set(topic, subscribers.add(subscriber));
    }
    return () => {
      for (const topic of topics) {
        const subscribers = this.subscribersByTopic.get(topic);
        subscribers?.delete(subscriber);
        if (subscribers?.size === 0) this.subscribersByTopic.delete(topic);
      }
    };
  }

  listSubscribers(topic: string): Subscriber[] {
    return [...(this.subscribersByTopic.get(topic) ?? [])];
  }
}
