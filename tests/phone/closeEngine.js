afterAll(async () => {
  if (!globalThis.closeEngine) return;
  globalThis.closeEngine();
  // The jobs that were cancelled tell their callers on later turns.
  await new Promise((resolve) => setTimeout(resolve, 50));
});
