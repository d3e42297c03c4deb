/** "2027-07-15 02:30 UTC" for an ISO instant in UTC. */
export function formatUtc(instant: string): string {
  return `${instant.slice(0, 10)} ${instant.slice(11, 16)} UTC`;
}
