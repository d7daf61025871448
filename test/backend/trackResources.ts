type Resource = {close(): unknown};

/** Returns a function that has a resource closed after the current test, newest first. */
export function trackResources() {
  const resources: Resource[] = [];

  afterEach(async () => {
    for (const resource of resources.splice(0).reverse()) {
      await resource.close();
    }
  });

  return <Tracked extends Resource>(resource: Tracked): Tracked => {
    resources.push(resource);
    return resource;
  };
}
