export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts of a summary line, skipping those that do not apply. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
