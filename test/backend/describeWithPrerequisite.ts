/** Skips a suite whose prerequisite is missing. When CI is set, the suite fails instead. */
export function describeWithPrerequisite(
  title: string,
  prerequisite: {name: string; isAvailable: boolean},
  defineTests: () => void,
): void {
  if (prerequisite.isAvailable) {
    describe(title, defineTests);
  } else if (process.env.CI) {
    it(title, () => {
      throw new Error(`${prerequisite.name} must be available when CI is set`);
    });
  } else {
    describe.skip(`${title} (needs ${prerequisite.name})`, defineTests);
  }
}
