type RunVariable =
  'E2E_RUN_ID' | 'E2E_API_URL' | 'E2E_DATABASE_URL' | 'E2E_DATA_DIRECTORY' | 'PREVIEW_URL';

/** Reads a value that playwright.config.ts or the global setup passed to the workers. */
export function getRunVariable(name: RunVariable): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Run the tests through playwright.config.ts.`);
  return value;
}
