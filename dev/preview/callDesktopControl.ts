import type {DesktopControls} from '../server/startDevHosts';

type Controls = {
  [Name in keyof DesktopControls]: Extract<
    DesktopControls[Name],
    (...parameters: never[]) => unknown
  >;
};

/** Calls a control of the dev desktop from the browser. Most controls reject while it is stopped. */
export async function callDesktopControl<Name extends keyof Controls>(
  name: Name,
  ...parameters: Parameters<Controls[Name]>
): Promise<Awaited<ReturnType<Controls[Name]>>> {
  const response = await fetch(`/dev-api/desktop/${name}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(parameters),
  });
  if (!response.ok) {
    throw new Error(`Desktop control "${name}" failed with HTTP status ${response.status}`);
  }
  return response.json();
}
