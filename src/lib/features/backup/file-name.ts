import { lightFormat } from "date-fns/lightFormat";

/** Returns a name with the local date, such as "vortero-backup-2026-03-04.json". */
export function createFileName(subject: string, extension: string, now: Date): string {
  return `vortero-${subject}-${lightFormat(now, "yyyy-MM-dd")}.${extension}`;
}
