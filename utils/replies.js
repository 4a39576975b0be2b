/** Matches each answer that comes over a message channel to its question. */
export function createReplies() {
  const awaited = new Map();
  let lastId = 0;

  return {
    /** `send` is given the id that the answer must carry. */
    ask: (send) =>
      new Promise((resolve, reject) => {
        awaited.set((lastId += 1), { resolve, reject });
        send(lastId);
      }),

    /** The `resolve` and `reject` of a question, which is then forgotten. */
    take(id) {
      const question = awaited.get(id);
      awaited.delete(id);
      return question;
    },
  };
}
